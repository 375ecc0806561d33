#pragma once

#include <cstddef>

namespace gyrefold::test {

/// The number of `malloc` calls on this thread, from any library in the process.
std::size_t getAllocationCount();

}  // namespace gyrefold::test
