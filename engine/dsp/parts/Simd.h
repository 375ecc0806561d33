#pragma once

// The one gateway to SIMD. Arithmetic, comparison and `?:` come with the compiler's vector extensions.

#include "dsp/parts/Shared.h"

#ifdef __FAST_MATH__
#error "The engine relies on exact rounding and on NaN: build it without -ffast-math."
#endif

// Each build of the chain lives in its own namespace, so that the linker never mixes them.
#ifdef GYREFOLD_AVX2
#define GYREFOLD_BUILD avx2
#else
#define GYREFOLD_BUILD baseline
#endif

/// Before a short loop of fixed length, so that its arrays can live in registers.
#define GYREFOLD_UNROLL _Pragma("GCC unroll 16")

namespace gyrefold::GYREFOLD_BUILD {

#ifdef GYREFOLD_AVX2
inline constexpr std::size_t kLanes = 8;
#else
inline constexpr std::size_t kLanes = 4;
#endif

/// Consecutive samples, as many as a register holds.
using Floats = float __attribute__((vector_size(kLanes * sizeof(float))));

/// Also the result of comparing `Floats`: all bits set where true.
using Integers = std::int32_t __attribute__((vector_size(sizeof(Floats))));

/// Four signals at one instant, for recursive filters, or one value for each band.
using Quad = float __attribute__((vector_size(4 * sizeof(float))));

template <class Vector = Floats>
inline Vector broadcast(float value) noexcept {
  return value - Vector{};
}

inline Integers laneNumbers() noexcept {
#ifdef GYREFOLD_AVX2
  return Integers{0, 1, 2, 3, 4, 5, 6, 7};
#else
  return Integers{0, 1, 2, 3};
#endif
}

/// Minus zero, which the compiler may leave out of a sum. It has to add plus zero.
inline Floats emptySum() noexcept { return -Floats{}; }

template <class Vector = Floats>
inline Vector load(const float* source) noexcept {
  Vector vector;
  std::memcpy(&vector, source, sizeof vector);
  return vector;
}

template <class Vector>
inline void store(float* destination, Vector vector) noexcept {
  std::memcpy(destination, &vector, sizeof vector);
}

inline void add(float* destination, Floats vector) noexcept {
  store(destination, load(destination) + vector);
}

/// For memory that may end within a vector. Missing lanes are zero.
inline Floats loadAtMost(const float* source, std::size_t count) noexcept {
  if (count >= kLanes) [[likely]]
    return load(source);
  Floats vector{};
  GYREFOLD_UNROLL
  for (std::size_t lane = 0; lane < kLanes - 1; ++lane) {
    if (lane < count) vector[lane] = source[lane];
  }
  return vector;
}

inline void storeAtMost(float* destination, Floats vector, std::size_t count) noexcept {
  if (count >= kLanes) [[likely]]
    return store(destination, vector);
  GYREFOLD_UNROLL
  for (std::size_t lane = 0; lane < kLanes - 1; ++lane) {
    if (lane < count) destination[lane] = vector[lane];
  }
}

template <class Vector>
inline Vector min(Vector first, Vector second) noexcept {
  return second < first ? second : first;
}

template <class Vector>
inline Vector max(Vector first, Vector second) noexcept {
  return first < second ? second : first;
}

template <class Vector>
inline Vector clamp(Vector value, Vector lowest, Vector highest) noexcept {
  return min(max(value, lowest), highest);
}

template <class Vector>
inline Vector abs(Vector vector) noexcept {
  using Bits = decltype(vector < 0.0F);
  return __builtin_bit_cast(Vector, __builtin_bit_cast(Bits, vector) & INT32_MAX);
}

inline Floats sqrt(Floats vector) noexcept {
#if defined(GYREFOLD_AVX2)
  return _mm256_sqrt_ps(vector);
#elif defined(__SSE2__)
  return _mm_sqrt_ps(vector);
#elif defined(__aarch64__)
  return vsqrtq_f32(vector);
#elif defined(__wasm_simd128__)
  return wasm_f32x4_sqrt(vector);
#else
  return Floats{std::sqrt(vector[0]), std::sqrt(vector[1]), std::sqrt(vector[2]), std::sqrt(vector[3])};
#endif
}

inline constexpr unsigned kAllLanes = (1U << kLanes) - 1;

/// One bit for each lane in which a comparison holds, the first lane lowest.
inline unsigned lanesWhere(Integers holds) noexcept {
#if defined(GYREFOLD_AVX2)
  return static_cast<unsigned>(_mm256_movemask_ps(__builtin_bit_cast(Floats, holds)));
#elif defined(__SSE2__)
  return static_cast<unsigned>(_mm_movemask_ps(__builtin_bit_cast(Floats, holds)));
#elif defined(__aarch64__)
  return static_cast<unsigned>(vaddvq_s32(holds & Integers{1, 2, 4, 8}));
#elif defined(__wasm_simd128__)
  return wasm_i32x4_bitmask(holds);
#else
  return static_cast<unsigned>((holds[0] & 1) | (holds[1] & 2) | (holds[2] & 4) | (holds[3] & 8));
#endif
}

struct Rounded {
  Integers whole;
  Floats remainder;  ///< From -1/2 to 1/2.
};

/// For magnitudes under 2²². Adding 1.5 × 2²³ rounds the fraction away and leaves the integer in the low
/// bits.
inline Rounded roundToWhole(Floats vector) noexcept {
  const Floats shift = broadcast(0x1.8p23F);
  const Floats shifted = vector + shift;
  return {__builtin_bit_cast(Integers, shifted) - __builtin_bit_cast(Integers, shift),
          vector - (shifted - shift)};
}

/// One interleaved frame, twice: left, right, left, right.
inline Quad loadFrame(const float* frame) noexcept {
  using Halves = double __attribute__((vector_size(sizeof(Quad))));
  double half = 0.0;
  std::memcpy(&half, frame, sizeof half);
  return __builtin_bit_cast(Quad, (Halves{half, half}));
}

/// Stores the first two lanes.
inline void storeFrame(float* frame, Quad quad) noexcept { std::memcpy(frame, &quad, 2 * sizeof(float)); }

template <int... kPicks>
inline Quad shuffle(Quad quad) noexcept {
  return __builtin_shufflevector(quad, quad, kPicks...);
}

inline float largestLane(Floats vector) noexcept {
  Quad quad = max(__builtin_shufflevector(vector, vector, 0, 1, 2, 3),
                  __builtin_shufflevector(vector, vector, kLanes - 4, kLanes - 3, kLanes - 2, kLanes - 1));
  quad = max(quad, shuffle<2, 3, 0, 1>(quad));
  return max(quad, shuffle<1, 0, 3, 2>(quad))[0];
}

inline Quad upperHalves(Quad first, Quad second) noexcept {
  return __builtin_shufflevector(first, second, 2, 3, 6, 7);
}

struct FloatsPair {
  Floats first;
  Floats second;
};

/// From a left and a right vector to two vectors of frames.
inline FloatsPair zip(Floats left, Floats right) noexcept {
#ifdef GYREFOLD_AVX2
  return {__builtin_shufflevector(left, right, 0, 8, 1, 9, 2, 10, 3, 11),
          __builtin_shufflevector(left, right, 4, 12, 5, 13, 6, 14, 7, 15)};
#else
  return {__builtin_shufflevector(left, right, 0, 4, 1, 5), __builtin_shufflevector(left, right, 2, 6, 3, 7)};
#endif
}

/// The reverse of `zip`: the even lanes of both, then the odd lanes.
inline FloatsPair unzip(Floats early, Floats late) noexcept {
#ifdef GYREFOLD_AVX2
  return {__builtin_shufflevector(early, late, 0, 2, 4, 6, 8, 10, 12, 14),
          __builtin_shufflevector(early, late, 1, 3, 5, 7, 9, 11, 13, 15)};
#else
  return {__builtin_shufflevector(early, late, 0, 2, 4, 6), __builtin_shufflevector(early, late, 1, 3, 5, 7)};
#endif
}

/// `unzip` within each group of four lanes, which AVX2 does much faster than across them.
inline FloatsPair unzipQuads(Floats early, Floats late) noexcept {
#ifdef GYREFOLD_AVX2
  return {_mm256_shuffle_ps(early, late, _MM_SHUFFLE(2, 0, 2, 0)),
          _mm256_shuffle_ps(early, late, _MM_SHUFFLE(3, 1, 3, 1))};
#else
  return unzip(early, late);
#endif
}

inline Floats loadEveryFourth(const Quad* quads) noexcept {
#ifdef GYREFOLD_AVX2
  return _mm256_set_m128(quads[4], quads[0]);
#else
  return quads[0];
#endif
}

/// From `kLanes` instants of four signals to a vector of each signal.
inline std::array<Floats, 4> transpose(const Quad* instants) noexcept {
  const FloatsPair early = unzipQuads(loadEveryFourth(instants), loadEveryFourth(instants + 1));
  const FloatsPair late = unzipQuads(loadEveryFourth(instants + 2), loadEveryFourth(instants + 3));
  const FloatsPair even = unzipQuads(early.first, late.first);
  const FloatsPair odd = unzipQuads(early.second, late.second);
  return {even.first, odd.first, even.second, odd.second};
}

}  // namespace gyrefold::GYREFOLD_BUILD
