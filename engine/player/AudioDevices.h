#pragma once

#include <cstddef>
#include <optional>
#include <span>
#include <stdexcept>
#include <string>
#include <vector>

namespace gyrefold {

struct Device {
  std::string id;
  std::string name;

  bool operator==(const Device&) const = default;
};

/// An empty ID, or one that is gone, leaves the choice to the system. So does a buffer of 0.
struct DeviceChoice {
  std::string inputId;
  std::string outputId;
  int bufferFrames = 0;

  bool operator==(const DeviceChoice&) const = default;
};

/// The figures are those of the last opening, and 0 before the first.
struct DeviceReport {
  std::optional<Device> input;  ///< Only while it is open.
  std::optional<Device> output;
  std::vector<Device> inputs;
  std::vector<Device> outputs;
  double sampleRateHz = 0.0;
  int latencyFrames = 0;
  int bufferFrames = 0;
  std::vector<int> bufferFrameChoices;
};

class InputUnavailable : public std::runtime_error {
 public:
  using std::runtime_error::runtime_error;
};

/// The system's audio devices, of which one output and one input are open at most.
class AudioDevices {
 public:
  class Callback {
   public:
    virtual ~Callback() = default;

    /// Comes before the first `process`, and again whenever the system restarts the device.
    virtual void prepare(double sampleRateHz) = 0;
    virtual void process(std::span<const float* const> inputs, std::span<float* const> outputs,
                         std::size_t frameCount) noexcept = 0;

    /// From any thread, when the sound no longer goes where it went.
    virtual void routeLost() noexcept = 0;
  };

  virtual ~AudioDevices() = default;

  /// Looks for devices that came or went. Only while closed.
  virtual void rescan() = 0;

  /// Throws `InputUnavailable` if the input is to blame, and otherwise an error that names the cause.
  virtual void open(const DeviceChoice& choice, bool withInput, Callback& callback) = 0;

  /// No callback runs after this returns.
  virtual void close() = 0;

  [[nodiscard]] virtual DeviceReport report(const DeviceChoice& choice) const = 0;
};

}  // namespace gyrefold
