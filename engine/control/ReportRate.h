#pragma once

namespace gyrefold {

/// How often a shell calls `Dispatcher::report`. Whatever waits counts these calls, and needs no clock.
inline constexpr int kReportsPerSecond = 30;

}  // namespace gyrefold
