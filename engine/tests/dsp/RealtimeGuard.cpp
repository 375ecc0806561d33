#include "RealtimeGuard.h"

#include <linux/filter.h>
#include <linux/seccomp.h>
#include <sys/prctl.h>
#include <sys/syscall.h>

#include <array>
#include <cerrno>
#include <cstddef>
#include <system_error>

namespace gyrefold {
namespace {

bool isRealtime = false;

}  // namespace

void enterRealtime() {
  std::array<sock_filter, 4> onlyExit{{
      BPF_STMT(BPF_LD | BPF_W | BPF_ABS, offsetof(seccomp_data, nr)),
      BPF_JUMP(BPF_JMP | BPF_JEQ | BPF_K, SYS_exit_group, 0, 1),
      BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_ALLOW),
      BPF_STMT(BPF_RET | BPF_K, SECCOMP_RET_TRAP),
  }};
  const sock_fprog program{onlyExit.size(), onlyExit.data()};
  if (prctl(PR_SET_DUMPABLE, 0) != 0 || prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0) != 0 ||
      prctl(PR_SET_SECCOMP, SECCOMP_MODE_FILTER, &program) != 0) {
    throw std::system_error(errno, std::generic_category(), "System calls cannot be filtered here");
  }
  isRealtime = true;
}

// The linker's --wrap sends our calls to each of these here. CMakeLists.txt reads their names from this file.
#define FORBID(symbol, Result, parameters, arguments) \
  extern "C" Result __real_##symbol parameters;       \
  extern "C" Result __wrap_##symbol parameters {      \
    if (isRealtime) __builtin_trap();                 \
    return __real_##symbol arguments;                 \
  }

FORBID(malloc, void*, (std::size_t size), (size))
FORBID(calloc, void*, (std::size_t count, std::size_t size), (count, size))
FORBID(realloc, void*, (void* memory, std::size_t size), (memory, size))
FORBID(aligned_alloc, void*, (std::size_t alignment, std::size_t size), (alignment, size))
FORBID(free, void, (void* memory), (memory))

// The operators new, new[], aligned new, delete and sized delete.
FORBID(_Znwm, void*, (std::size_t size), (size))
FORBID(_Znam, void*, (std::size_t size), (size))
FORBID(_ZnwmSt11align_val_t, void*, (std::size_t size, std::size_t alignment), (size, alignment))
FORBID(_ZdlPv, void, (void* memory), (memory))
FORBID(_ZdlPvm, void, (void* memory, std::size_t size), (memory, size))

// The last is the lock around a local static's first use.
FORBID(pthread_mutex_lock, int, (void* mutex), (mutex))
FORBID(pthread_rwlock_rdlock, int, (void* lock), (lock))
FORBID(pthread_rwlock_wrlock, int, (void* lock), (lock))
FORBID(__cxa_guard_acquire, int, (void* guard), (guard))

}  // namespace gyrefold
