#pragma once

// All that the chain uses from outside its own namespace. Its headers include such code only through this
// list, which ChainAvx2.cpp reads before it turns AVX2 on.

#include <algorithm>
#include <array>
#include <bit>
#include <cmath>
#include <cstddef>
#include <cstdint>
#include <cstring>
#include <limits>
#include <memory>
#include <numbers>
#include <optional>
#include <type_traits>
#include <utility>
#include <vector>

#if defined(__SSE2__)
#include <immintrin.h>
#elif defined(__aarch64__)
#include <arm_neon.h>
#elif defined(__wasm_simd128__)
#include <wasm_simd128.h>
#endif

#include "dsp/AnyChain.h"
#include "dsp/CrossoverLimits.h"
#include "dsp/Tail.h"
#include "dsp/design/DelayKernel.h"
#include "dsp/design/OversamplingFilters.h"
#include "dsp/design/RoomPlan.h"
