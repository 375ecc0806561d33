#include "view/linux/ViewProcess.h"

#include <spawn.h>
#include <sys/wait.h>
#include <unistd.h>

#include <algorithm>
#include <csignal>
#include <utility>

namespace gyrefold {
namespace {

constexpr const char* kProgramName = "gyrefold-view";

/// Hosts point these at their own copies of GTK and its parts, which the system's WebKit cannot use.
constexpr std::array<std::string_view, 10> kHostOnlyVariables{
    "LD_LIBRARY_PATH=", "LD_PRELOAD=",     "GTK_PATH=",   "GTK_MODULES=",      "GTK_EXE_PREFIX=",
    "GTK_DATA_PREFIX=", "GIO_MODULE_DIR=", "FONTCONFIG_", "GDK_PIXBUF_MODULE", "GDK_BACKEND="};

std::vector<char*> programEnvironment() {
  std::vector<char*> variables;
  for (char** entry = environ; *entry != nullptr; ++entry) {
    const auto names = [entry](std::string_view name) { return std::string_view(*entry).starts_with(name); };
    if (std::none_of(kHostOnlyVariables.begin(), kHostOnlyVariables.end(), names))
      variables.push_back(*entry);
  }
  variables.push_back(nullptr);
  return variables;
}

/// Starts the program that lies beside this binary, as the leader of a process group. 0 on failure.
pid_t startProgram(int socket, std::uintptr_t parentWindow) {
  const auto binary = juce::File::getSpecialLocation(juce::File::currentExecutableFile);
  std::string program = binary.getSiblingFile(kProgramName).getFullPathName().toStdString();
  std::string window = std::to_string(parentWindow);
  const std::array<char*, 3> arguments{program.data(), window.data(), nullptr};

  // The host's audio devices and files must not stay open in the program.
  posix_spawn_file_actions_t files;
  posix_spawn_file_actions_init(&files);
  posix_spawn_file_actions_adddup2(&files, socket, kViewSocket);
  posix_spawn_file_actions_addclosefrom_np(&files, kViewSocket + 1);
  posix_spawnattr_t attributes;
  posix_spawnattr_init(&attributes);
  posix_spawnattr_setflags(&attributes, POSIX_SPAWN_SETPGROUP);

  pid_t processId = 0;
  const int error = posix_spawn(&processId, program.c_str(), &files, &attributes, arguments.data(),
                                programEnvironment().data());
  posix_spawnattr_destroy(&attributes);
  posix_spawn_file_actions_destroy(&files);
  if (error == 0) return processId;
  juce::Logger::writeToLog("Gyrefold cannot start " + program + ": " +
                           std::generic_category().message(error));
  return 0;
}

}  // namespace

ViewProcess::ViewProcess(std::uintptr_t parentWindow, Callbacks callbacks)
    : callbacks_(std::move(callbacks)) {
  // After any failure here the first read fails too, and reports the end.
  std::array<int, 2> sockets{};
  if (socketpair(AF_UNIX, SOCK_STREAM | SOCK_CLOEXEC, 0, sockets.data()) == 0) {
    socket_ = sockets[0];
    processId_ = startProgram(sockets[1], parentWindow);
    close(sockets[1]);
  }
  reader_ = std::thread([this] { readUntilEnded(); });
  writer_ = std::thread([this] { writeUntilEnded(); });
}

ViewProcess::~ViewProcess() {
  // The program stores nothing, so it needs no time to finish. If a host has collected it, its ID is not
  // ours.
  siginfo_t status{};
  if (processId_ != 0 &&
      waitid(P_PID, static_cast<id_t>(processId_), &status, WEXITED | WNOHANG | WNOWAIT) == 0) {
    killpg(processId_, SIGKILL);
    waitpid(processId_, nullptr, 0);
  }
  shutdown(socket_, SHUT_RDWR);
  reader_.join();
  writer_.join();
  close(socket_);
  cancelPendingUpdate();
}

void ViewProcess::send(FrameKind kind, std::string_view text) {
  std::unique_lock lock(mutex_);
  const bool isHung = outbox_.size() > kMaxFrameBytes;
  if (!isHung) outbox_ += encodeFrame(kind, text);
  lock.unlock();
  hasWork_.notify_one();
  if (isHung) end();
}

void ViewProcess::readUntilEnded() {
  FrameReader reader;
  for (std::vector<Frame> frames; reader.read(socket_, frames); frames.clear()) {
    const std::scoped_lock lock(mutex_);
    std::move(frames.begin(), frames.end(), std::back_inserter(inbox_));
    triggerAsyncUpdate();
  }
  end();
}

void ViewProcess::writeUntilEnded() {
  std::string bytes;
  while (sendAll(socket_, bytes)) {
    std::unique_lock lock(mutex_);
    hasWork_.wait(lock, [this] { return hasEnded_ || !outbox_.empty(); });
    if (hasEnded_) return;
    bytes = std::exchange(outbox_, {});
  }
}

void ViewProcess::end() {
  const std::scoped_lock lock(mutex_);
  hasEnded_ = true;
  hasWork_.notify_one();
  triggerAsyncUpdate();
}

void ViewProcess::handleAsyncUpdate() {
  std::unique_lock lock(mutex_);
  const std::vector<Frame> frames = std::exchange(inbox_, {});
  const std::function<void()> onEnded = hasEnded_ ? callbacks_.onEnded : nullptr;
  lock.unlock();
  for (const Frame& frame : frames) callbacks_.onFrame(frame);
  if (onEnded) onEnded();
}

}  // namespace gyrefold
