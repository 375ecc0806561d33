// Compiles the chain a second time, for AVX2 and FMA, in a namespace of its own.
//
// A compiler flag would also turn the standard library's inline functions into AVX2 code, and the linker
// could hand those copies to every other caller. So all shared code is read first, and a pragma covers
// the chain alone.
#include "dsp/parts/Shared.h"

#ifdef __x86_64__

#define GYREFOLD_AVX2

#ifdef __clang__
#pragma clang attribute push(__attribute__((target("avx2,fma"))), apply_to = function)
#else
#pragma GCC push_options
#pragma GCC target("avx2,fma")
#endif

#include "dsp/Chain.h"

#ifdef __clang__
#pragma clang attribute pop
#else
#pragma GCC pop_options
#endif

#endif

namespace gyrefold {

std::unique_ptr<AnyChain> makeAvx2Chain() {
#ifdef GYREFOLD_AVX2
  if (__builtin_cpu_supports("avx2") && __builtin_cpu_supports("fma")) return std::make_unique<avx2::Chain>();
#endif
  return nullptr;
}

}  // namespace gyrefold
