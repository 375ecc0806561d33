#pragma once

#include <cstdint>
#include <filesystem>
#include <memory>
#include <string>

#include "player/files/Decoder.h"

namespace gyrefold {

/// `other` includes loudspeakers on a USB interface or on Bluetooth. AudioRoutes.kt uses the same order.
enum class PortKind : std::uint8_t { builtIn, headphones, other };

struct AudioPort {
  std::string name;
  PortKind kind = PortKind::other;

  bool operator==(const AudioPort&) const = default;
};

struct AudioRoute {
  AudioPort input;
  AudioPort output;
};

struct PhoneDirectories {
  std::filesystem::path documents;  ///< The document picker's `documentDirectory`.
  std::filesystem::path caches;     ///< The document picker's `cachesDirectory`.
  std::filesystem::path stores;     ///< Root of the key-value stores. On iOS, the App Group container.
};

/// What iOS and Android each implement. Every method but `openDecoder` is called on the main thread.
class PhonePlatform {
 public:
  virtual ~PhonePlatform() = default;

  [[nodiscard]] virtual AudioRoute getRoute() const = 0;

  /// Enables background audio and keeps the screen on. Returns false if the system refuses, as during a call.
  virtual bool beginPlayback(bool withInput) = 0;
  virtual void endPlayback() = 0;

  /// Opens a file that JUCE cannot decode. Returns null if the system has no decoder for it either.
  [[nodiscard]] virtual std::unique_ptr<Decoder> openDecoder(const std::filesystem::path& /*file*/) const {
    return nullptr;
  }
};

}  // namespace gyrefold
