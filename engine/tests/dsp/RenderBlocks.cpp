// One build of the engine as a filter, for test/native/buildsAgree.ts. Usage: render_blocks best|baseline
#include <array>
#include <cstdio>
#include <string_view>

#include "dsp/Engine.h"

namespace {

constexpr std::size_t kFrameCount = 4001;

struct Block {
  float sampleRateHz;
  float positionBeats;
  gyrefold::ParameterValues values;
  std::array<std::array<float, kFrameCount>, 2> sides;
};

}  // namespace

int main(int argumentCount, char** arguments) {
  const bool isBaseline = argumentCount > 1 && std::string_view(arguments[1]) == "baseline";
  gyrefold::Engine engine(isBaseline ? gyrefold::InstructionSet::baseline : gyrefold::InstructionSet::best);
  std::fputs(engine.usesAvx2() ? "AVX2" : "baseline", stderr);

  float sampleRateHz = 0.0F;
  for (Block block{}; std::fread(&block, sizeof block, 1, stdin) == 1;) {
    if (block.sampleRateHz != sampleRateHz) engine.prepare(block.sampleRateHz);
    sampleRateHz = block.sampleRateHz;
    engine.setParameters(block.values);
    engine.setTransport({std::nullopt, block.positionBeats});
    auto& [left, right] = block.sides;
    engine.process(left.data(), right.data(), left.data(), right.data(), kFrameCount);
    if (std::fwrite(&block.sides, sizeof block.sides, 1, stdout) != 1) return 1;
  }
}
