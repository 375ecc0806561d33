#include "dsp/Chain.h"

namespace gyrefold {

std::unique_ptr<AnyChain> makeBaselineChain() { return std::make_unique<baseline::Chain>(); }

}  // namespace gyrefold
