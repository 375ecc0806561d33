#include "tests/hosted/AllocationCount.h"

namespace {
thread_local std::size_t mallocCount = 0;
}  // namespace

// NOLINTNEXTLINE(bugprone-reserved-identifier, readability-identifier-naming): defined by glibc.
extern "C" void* __libc_malloc(std::size_t size);

extern "C" [[gnu::visibility("default")]] void* malloc(std::size_t size) noexcept {
  ++mallocCount;
  return __libc_malloc(size);
}

std::size_t gyrefold::test::getAllocationCount() { return mallocCount; }
