#pragma once

#include <memory>

namespace gyrefold {

template <auto kRelease>
struct HandleDeleter {
  void operator()(auto* handle) const { kRelease(handle); }
};

/// Owns an object from a C library, and frees it with `kRelease`.
template <typename Object, auto kRelease>
using UniqueHandle = std::unique_ptr<Object, HandleDeleter<kRelease>>;

}  // namespace gyrefold
