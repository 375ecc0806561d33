#include <gtest/gtest.h>

#include "processor/HostTimeline.h"

namespace gyrefold::test {
namespace {

struct Timeline : testing::Test, juce::AudioPlayHead {
  [[nodiscard]] juce::Optional<PositionInfo> getPosition() const override { return position; }

  void setPosition(double tempoBpm, double seconds) {
    position.emplace();
    position->setIsPlaying(true);
    position->setBpm(tempoBpm);
    position->setTimeInSeconds(seconds);
  }

  juce::Optional<PositionInfo> position;
  HostTimeline timeline;
};

// LV2 hosts send a position only when the transport changes.
TEST_F(Timeline, ExtrapolatesWhileTheHostSendsNoPosition) {
  setPosition(90, 2);
  EXPECT_EQ(timeline.advance(this, 1.0).positionBeats, 3.0);
  position.reset();
  const HostTransport extrapolated = timeline.advance(this, 1.0);
  EXPECT_EQ(extrapolated.positionBeats, 4.5);
  EXPECT_EQ(extrapolated.tempoBpm, 90.0);
}

TEST_F(Timeline, HasATempoButNoPositionWhileStopped) {
  setPosition(90, 2);
  position->setIsPlaying(false);
  EXPECT_EQ(timeline.advance(this, 1.0).positionBeats, std::nullopt);
  EXPECT_EQ(timeline.advance(this, 1.0).tempoBpm, 90.0);
}

TEST_F(Timeline, IgnoresAnInvalidTempo) {
  for (const double tempoBpm : {0.0, -120.0, std::nan("")}) {
    setPosition(tempoBpm, 2);
    EXPECT_EQ(timeline.advance(this, 1.0).tempoBpm, std::nullopt);
  }
}

}  // namespace
}  // namespace gyrefold::test
