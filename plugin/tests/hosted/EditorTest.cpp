// The real editor on an X server. Tests locate a knob by the pixels that its automation changes.
#include <gtest/gtest.h>
#include <unistd.h>

#include <csignal>
#include <filesystem>
#include <fstream>

#include "tests/support/HostWindow.h"
#include "tests/support/WaitUntil.h"

namespace gyrefold::test {
namespace {

constexpr ParameterId kKnobId = ParameterId::roomMixPct;
const std::vector<std::string> kOneGesture{"begin", "change", "end"};

/// Excludes zombies.
std::vector<pid_t> listChildProcesses(pid_t parent = getpid()) {
  std::vector<pid_t> children;
  for (const auto& entry : std::filesystem::directory_iterator("/proc")) {
    std::ifstream status(entry.path() / "stat");
    pid_t id = 0;
    char state = 0;
    pid_t parentId = 0;
    (status >> id).ignore(100, ')') >> state >> parentId;
    if (parentId == parent && state != 'Z') children.push_back(id);
  }
  return children;
}

pid_t getViewProcess() { return listChildProcesses().at(0); }

std::ptrdiff_t countOpenDescriptors() {
  return std::distance(std::filesystem::directory_iterator("/proc/self/fd"), {});
}

void moveMouse(juce::Point<int> point) {
  runXdotool("mousemove " + juce::String(point.x) + " " + juce::String(point.y) + " sleep 0.03");
}

class EditorWindow : public testing::Test {
 protected:
  void SetUp() override {
    plugin.prepareToPlay();
    automateKnob(0);
    window.emplace(plugin);
    ASSERT_TRUE(waitUntil([&] { return window->isMainScreenVisible(); }));
  }

  void TearDown() override {
    runXdotool("mouseup 1 mousemove 1599 999");
    if (!HasFailure() || !window) return;
    const juce::String testName = testing::UnitTest::GetInstance()->current_test_info()->name();
    const auto file = juce::File::getCurrentWorkingDirectory().getChildFile("build/" + testName + ".png");
    file.deleteFile();
    juce::PNGImageFormat().writeImageToStream(window->takeScreenshot(), *file.createOutputStream());
  }

  /// A one-frame block delivers the change without moving a meter or a rotor.
  void automateKnob(float value) {
    plugin.setValue(kKnobId, value);
    plugin.processAudio(createNoise(1));
  }

  /// Automates the knob until only a knob-sized area changes, and leaves it at 0. Throws on timeout.
  juce::Point<int> locateKnob() {
    const auto measureChange = [&](float value) {
      const juce::Image before = window->takeScreenshot();
      automateKnob(value);
      std::this_thread::sleep_for(std::chrono::milliseconds(300));
      return findChangedBounds(before, window->takeScreenshot());
    };
    const juce::Range knobSidePixels(20, 120);
    juce::Rectangle<int> bounds;
    const bool isFound = waitUntil([&] {
      bounds = measureChange(100);
      return measureChange(0) == bounds && knobSidePixels.contains(bounds.getWidth()) &&
             knobSidePixels.contains(bounds.getHeight());
    });
    if (!isFound) throw std::runtime_error("No knob followed the automation of room.mixPct.");
    return bounds.getCentre();
  }

  /// Leaves the mouse button pressed.
  void startKnobDrag() {
    const juce::Point<int> centre = locateKnob();
    moveMouse(centre);
    juce::String commands = "mousedown 1";
    for (int step = 0; step < 6; ++step) commands << " mousemove_relative -- 0 -12 sleep 0.03";
    runXdotool(commands);
    waitUntil([&] { return plugin.getValue(kKnobId) > 0; });
  }

  void focusKnob() {
    moveMouse(locateKnob());
    runXdotool("click 1");
  }

  /// Clicks the Reload button in the window's centre.
  bool reloadLostPage() {
    if (!waitUntil([&] { return listChildProcesses().empty() && !window->isMainScreenVisible(); }))
      return false;
    moveMouse(window->takeScreenshot().getBounds().getCentre());
    return waitUntil([&] {
      if (listChildProcesses().empty()) runXdotool("click 1");
      return window->isMainScreenVisible();
    });
  }

  HostedPlugin plugin;
  std::optional<HostWindow> window;
};

TEST_F(EditorWindow, FollowsAutomationWithoutEchoingIt) {
  EXPECT_NO_THROW(locateKnob());
  EXPECT_TRUE(plugin.getEditLog().empty());
}

TEST_F(EditorWindow, DragMovesTheHostParameterInOneGesture) {
  startKnobDrag();
  runXdotool("mouseup 1");
  EXPECT_TRUE(waitUntil([&] { return plugin.getEditLog() == kOneGesture; }));
  EXPECT_GT(plugin.getValue(kKnobId), 5);
}

TEST_F(EditorWindow, ForwardsSpaceToTheHost) {
  focusKnob();
  runXdotool("key space");
  EXPECT_TRUE(waitUntil([&] { return window->getSpacePressCount() == 1; }));
}

TEST_F(EditorWindow, KeepsSpaceWhileTheUserTypes) {
  focusKnob();
  runXdotool("key Return");
  // The Numeric Entry sheet dims the Main screen.
  ASSERT_TRUE(waitUntil([&] { return !window->isMainScreenVisible(); }));
  runXdotool("key 7 3 space percent Return");
  ASSERT_TRUE(waitUntil([&] { return plugin.getEditLog() == kOneGesture; }));
  EXPECT_FLOAT_EQ(plugin.getValue(kKnobId), 73);
  EXPECT_EQ(window->getSpacePressCount(), 0);
}

TEST_F(EditorWindow, LayoutShrinksWithTheHostWindow) {
  window->setSize({460, 800});
  // If the page kept its wide layout, band 4 would be outside the window.
  EXPECT_TRUE(waitUntil([&] { return !window->findColourBounds(kLastBandColour).isEmpty(); }));
}

TEST_F(EditorWindow, LayoutGrowsWithTheHostWindow) {
  const int initialWidth = window->getSize().width;
  window->setSize({initialWidth + 300, 900});
  EXPECT_TRUE(waitUntil([&] { return window->findColourBounds(kLastBandColour).getRight() > initialWidth; }));
}

TEST_F(EditorWindow, ReopensAtItsLastSize) {
  const EditorSize expected{460, 800};
  window->setSize(expected);
  ASSERT_TRUE(waitUntil([&] { return plugin.getState().editorSize == expected; }));
  window.emplace(plugin);
  EXPECT_EQ(window->getSize(), expected);
}

TEST_F(EditorWindow, TakesItsSizeFromARestoredState) {
  HostState state;
  state.editorSize = {1000, 700};
  plugin.setState(state);
  EXPECT_TRUE(waitUntil([&] { return window->getSize() == state.editorSize; }));
}

TEST_F(EditorWindow, NeverExecutesAPresetName) {
  const std::string script = R"(gyrefoldView.send('{"type":"setParam","id":"room.mixPct","value":99}'))";
  // Waits for the first paint to finish, so that only a new name changes the screen.
  locateKnob();
  HostState state = plugin.getState();
  for (const std::string& name : {"\"}});" + script + "//", "');" + script + "//", "`);" + script + "//",
                                  "</script><script>" + script + "</script>"}) {
    const juce::Image before = window->takeScreenshot();
    state.preset = {"id", name};
    plugin.setState(state);
    ASSERT_TRUE(waitUntil([&] { return !findChangedBounds(before, window->takeScreenshot()).isEmpty(); }))
        << name;
  }
  EXPECT_EQ(plugin.getState(), state);
}

TEST_F(EditorWindow, ViewCrashDuringADragEndsTheGesture) {
  startKnobDrag();
  kill(getViewProcess(), SIGKILL);
  EXPECT_TRUE(waitUntil([&] { return plugin.getEditLog() == kOneGesture; }));
}

TEST_F(EditorWindow, ReloadsAfterAViewCrash) {
  kill(getViewProcess(), SIGKILL);
  EXPECT_TRUE(reloadLostPage());
}

TEST_F(EditorWindow, ReloadsAfterAWebKitCrash) {
  for (const pid_t webKitProcess : listChildProcesses(getViewProcess())) kill(webKitProcess, SIGKILL);
  EXPECT_TRUE(reloadLostPage());
}

TEST_F(EditorWindow, HungViewDoesNotBlockTheHost) {
  kill(getViewProcess(), SIGSTOP);
  for (int seed = 0; seed < 100; ++seed) {
    plugin.setPatch(createRandomPatch(seed));
    plugin.processAudio(createNoise(kBlockFrames));
  }
  window.reset();
  EXPECT_TRUE(waitUntil([] { return listChildProcesses().empty(); }));
}

TEST_F(EditorWindow, ThirtyReopeningsLeakNoProcessOrDescriptor) {
  window.reset();
  const std::ptrdiff_t expectedDescriptorCount = countOpenDescriptors();
  for (int opening = 1; opening <= 30; ++opening) {
    window.emplace(plugin);
    ASSERT_TRUE(waitUntil([] { return !listChildProcesses().empty(); }));
    // Every tenth editor loads fully. The others close at increasing delays during start-up.
    if (opening % 10 == 0) {
      ASSERT_TRUE(waitUntil([&] { return window->isMainScreenVisible(); }));
    }
    std::this_thread::sleep_for(std::chrono::milliseconds(10 * opening));
    window.reset();
  }
  EXPECT_TRUE(waitUntil([] { return listChildProcesses().empty(); }));
  EXPECT_EQ(countOpenDescriptors(), expectedDescriptorCount);
}

}  // namespace
}  // namespace gyrefold::test
