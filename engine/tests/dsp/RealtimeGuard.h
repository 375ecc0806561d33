#pragma once

namespace gyrefold {

/// From here on, any allocation, lock or system call but `_exit` kills the process. Needs Linux and glibc.
void enterRealtime();

}  // namespace gyrefold
