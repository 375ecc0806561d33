#include <gmock/gmock.h>

#include <algorithm>
#include <fstream>
#include <random>

#include "control/Files.h"
#include "player/files/Recording.h"
#include "player/juce/JuceDecoders.h"

namespace gyrefold::test {
namespace {

/// Returns nothing if the player would reject the file.
std::optional<float> decodePeak(const std::string& bytes) {
  const TemporaryFile file(std::filesystem::temp_directory_path());
  std::ofstream(file.path(), std::ios::binary) << bytes;
  try {
    Recording recording(makeJuceDecoders({})(uriOfFile(file.path())));
    std::vector<float> left(std::min<std::uint64_t>(recording.frameCount(), 30'000));
    std::vector<float> right(left.size());
    recording.read(left, right);
    return *std::max_element(left.begin(), left.end());
  } catch (const std::runtime_error&) {
    return std::nullopt;
  }
}

TEST(CorruptFiles, AreRejectedOrDecodeWithinTheLevelLimit) {
  constexpr float kLevelLimit = 8.0F;
  int rejectedCount = 0;
  for (const auto& fixture : std::filesystem::directory_iterator("test/fixtures/audio")) {
    std::mt19937 random(1);
    for (int iteration = 0; iteration < 40; ++iteration) {
      std::string bytes = readFile(fixture.path(), 1'000'000).value();
      // Every other mutation targets the header.
      const std::size_t index = random() % (iteration % 2 == 0 ? 80 : bytes.size());
      bytes[index] = static_cast<char>(random());
      const std::optional<float> peak = decodePeak(bytes);
      EXPECT_LE(peak.value_or(0), kLevelLimit) << fixture.path() << " at byte " << index;
      rejectedCount += peak ? 0 : 1;
    }
  }
  EXPECT_GT(rejectedCount, 40);
}

TEST(CorruptFiles, AiffWithoutASampleChunkIsRejected) {
  std::string bytes = readFile("test/fixtures/audio/s16-44k-stereo.aiff", 1'000'000).value();
  bytes.replace(bytes.find("SSND"), 4, "JUNK");
  const TemporaryFile file(std::filesystem::temp_directory_path());
  std::ofstream(file.path(), std::ios::binary) << bytes;
  EXPECT_THAT([&] { makeJuceDecoders({})(uriOfFile(file.path())); },
              testing::ThrowsMessage<std::runtime_error>(testing::HasSubstr("no SSND chunk")));
}

}  // namespace
}  // namespace gyrefold::test
