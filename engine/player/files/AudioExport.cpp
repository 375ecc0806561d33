#include "player/files/AudioExport.h"

#include <cerrno>
#include <cmath>
#include <fstream>
#include <system_error>

#include "bounce/Bounce.h"

namespace gyrefold {

AudioExport::AudioExport(const OpenDecoder& openDecoder, const std::string& uri, const ParameterValues& patch,
                         const std::filesystem::path& folder)
    : file_(folder, ".wav"), job_([=, this](const Cancellation& cancellation) {
        return render(Recording(openDecoder(uri)), patch, cancellation);
      }) {}

float AudioExport::render(Recording recording, const ParameterValues& patch,
                          const Cancellation& cancellation) {
  Bounce bounce(patch, recording.sampleRateHz(), recording.frameCount());
  if (bounce.isTooLong()) throw RecordingTooLong();

  std::filesystem::create_directories(file().parent_path());
  std::ofstream stream(file(), std::ios::binary);
  while (stream && !bounce.isDone() && !cancellation.hasCome()) {
    // A second pass starts just where the recording loops.
    const Bounce::Input input = bounce.nextInput();
    recording.read(input.left, input.right);

    // It also writes at least as much as the first, so nothing of that is left over.
    const Bounce::Output output = bounce.render();
    if (output.startsFile) stream.seekp(0);
    stream.write(reinterpret_cast<const char*>(output.bytes.data()), std::ssize(output.bytes));
    progress_ = static_cast<float>(bounce.progress());
  }
  stream.close();
  if (!stream) throw std::system_error(errno, std::generic_category(), "The export could not be written");
  return std::abs(bounce.gainDb());
}

}  // namespace gyrefold
