#pragma once

#include <sys/socket.h>

#include <array>
#include <cerrno>
#include <cstddef>
#include <string>
#include <string_view>
#include <vector>

// What passes over the socket between an editor and its view program: a kind, some text, then a zero byte.
namespace gyrefold {

/// Where the view program finds its end of the socket. Libraries may print to the standard streams.
inline constexpr int kViewSocket = 3;

/// Twice the longest message that the dispatcher takes.
inline constexpr std::size_t kMaxFrameBytes = std::size_t{64} << 20U;

enum class FrameKind : char {
  message = 'm',     ///< JSON, to or from the page.
  placement = 'p',   ///< "x y width height" in the window's pixels, then the page's width. Empty when hidden.
  focus = 'f',       ///< The editor's window was given the keyboard.
  openDialog = 'o',  ///< The pattern of the files to list.
  saveDialog = 's',  ///< The name to suggest.
  chosenFile = 'c',  ///< The answer to either dialog: a path, or nothing.
};

struct Frame {
  FrameKind kind;
  std::string text;
};

inline std::string encodeFrame(FrameKind kind, std::string_view text) {
  return static_cast<char>(kind) + std::string(text.substr(0, text.find('\0'))) + '\0';
}

/// Waits until all is sent. False once the other end is gone, which raises no signal.
inline bool sendAll(int socket, std::string_view bytes) {
  while (!bytes.empty()) {
    const ssize_t count = send(socket, bytes.data(), bytes.size(), MSG_NOSIGNAL);
    if (count < 0 && errno != EINTR) return false;
    if (count > 0) bytes.remove_prefix(static_cast<std::size_t>(count));
  }
  return true;
}

class FrameReader {
 public:
  /// Waits for bytes, and adds the frames that they complete. False once the other end is gone or overruns.
  bool read(int socket, std::vector<Frame>& frames) {
    const ssize_t count = recv(socket, received_.data(), received_.size(), 0);
    if (count <= 0) return count < 0 && errno == EINTR;
    for (const char byte : std::string_view(received_.data(), static_cast<std::size_t>(count))) {
      if (byte != '\0') {
        unfinished_ += byte;
      } else if (!unfinished_.empty()) {
        frames.push_back({static_cast<FrameKind>(unfinished_.front()), unfinished_.substr(1)});
        unfinished_.clear();
      }
    }
    return unfinished_.size() <= kMaxFrameBytes;
  }

 private:
  std::array<char, 16384> received_{};
  std::string unfinished_;
};

}  // namespace gyrefold
