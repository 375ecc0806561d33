#pragma once

// React Native's bridging headers name folly::dynamic, which NativeGyrefold never uses. Debian has no Folly.
namespace folly {
struct dynamic {};  // NOLINT(readability-identifier-naming)
}  // namespace folly
