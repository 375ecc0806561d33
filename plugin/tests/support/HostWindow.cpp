#include "tests/support/HostWindow.h"

#include <sys/eventfd.h>
#include <unistd.h>

#include <future>
#include <stdexcept>

#include "tests/support/MessageThread.h"

// Xlib's macros collide with JUCE's identifiers, so it comes last.
#include <X11/Xlib.h>
#include <X11/Xutil.h>

namespace gyrefold::test {
namespace {

constexpr std::uint32_t kOpaque = 0xFF000000;

class WindowFrame final : public juce::Component {
 public:
  void childBoundsChanged(Component* editor) override { setSize(editor->getWidth(), editor->getHeight()); }
  void paint(juce::Graphics& graphics) override { graphics.fillAll(juce::Colours::black); }
};

template <typename Predicate>
juce::Rectangle<int> findMatchingBounds(juce::Rectangle<int> searchArea, Predicate isMatch) {
  juce::Rectangle<int> bounds;
  for (int y = 0; y < searchArea.getHeight(); y += 2) {
    for (int x = 0; x < searchArea.getWidth(); x += 2) {
      if (isMatch(x, y)) bounds = bounds.getUnion({x, y, 1, 1});
    }
  }
  return bounds;
}

/// Runs `work` as the last message in the queue. JUCE handles no X11 event until the queue is empty, so a
/// message posted from another message has nothing from X11 behind it.
void runAfterPendingMessages(const std::function<void()>& work) {
  std::future<void> completion;
  runOnMessageThread([&] { completion = postToMessageThread(work); });
  completion.get();
}

/// Returns once the message loop has run every callback of its current poll.
void waitForNextPoll() {
  const int readableDescriptor = eventfd(1, EFD_CLOEXEC);
  const auto polled = std::make_shared<std::promise<void>>();
  runOnMessageThread([&] {
    juce::LinuxEventLoop::registerFdCallback(readableDescriptor, [polled](int descriptor) {
      juce::LinuxEventLoop::unregisterFdCallback(descriptor);
      polled->set_value();
    });
  });
  polled->get_future().wait();
  close(readableDescriptor);
}

}  // namespace

HostWindow::HostWindow(HostedPlugin& plugin) {
  // Without a window manager JUCE uses undefined atoms, and Xlib's default handler exits on BadAtom.
  XSetErrorHandler([](Display*, XErrorEvent*) { return 0; });
  runOnMessageThread([&] {
    editor_.reset(plugin->createEditorIfNeeded());
    editor_->addKeyListener(this);
    frame_ = std::make_unique<WindowFrame>();
    frame_->setOpaque(true);
    frame_->setBounds(editor_->getLocalBounds());
    frame_->addToDesktop(0);
    frame_->setVisible(true);
    frame_->addAndMakeVisible(*editor_);
  });
}

HostWindow::~HostWindow() {
  // XEmbedComponent posts a callback for each resize event, and does not cancel it when it is deleted.
  runAfterPendingMessages([this] {
    editor_.reset();
    frame_.reset();
  });
  // JUCE 7's VST3 host crashes if the plugin is deleted while a callback of the editor is still pending.
  waitForNextPoll();
}

EditorSize HostWindow::getSize() const {
  EditorSize size{};
  runOnMessageThread([&] { size = {frame_->getWidth(), frame_->getHeight()}; });
  return size;
}

void HostWindow::setSize(EditorSize size) const {
  runOnMessageThread([&] { editor_->setSize(size.width, size.height); });
}

// Not juce::createSnapshotOfNativeWindow: its image has an uninitialised flag, and can detach the plugin's
// shared memory.
juce::Image HostWindow::takeScreenshot() const {
  static Display* const display = XOpenDisplay(nullptr);
  const EditorSize size = getSize();
  XImage* const source =
      XGetImage(display, XDefaultRootWindow(display), 0, 0, static_cast<unsigned>(size.width),
                static_cast<unsigned>(size.height), AllPlanes, ZPixmap);
  if (source == nullptr) throw std::runtime_error("XGetImage failed: the editor must fit on the screen.");
  const juce::Image screenshot(juce::Image::RGB, size.width, size.height, false, juce::SoftwareImageType());
  const juce::Image::BitmapData pixels(screenshot, juce::Image::BitmapData::writeOnly);
  for (int y = 0; y < size.height; ++y) {
    for (int x = 0; x < size.width; ++x) {
      pixels.setPixelColour(x, y,
                            juce::Colour(kOpaque | static_cast<std::uint32_t>(XGetPixel(source, x, y))));
    }
  }
  XDestroyImage(source);
  return screenshot;
}

juce::Rectangle<int> HostWindow::findColourBounds(std::uint32_t argb) const {
  const juce::Image screenshot = takeScreenshot();
  const juce::Image::BitmapData pixels(screenshot, juce::Image::BitmapData::readOnly);
  return findMatchingBounds(screenshot.getBounds(),
                            [&](int x, int y) { return pixels.getPixelColour(x, y).getARGB() == argb; });
}

juce::Rectangle<int> findChangedBounds(const juce::Image& before, const juce::Image& after) {
  const juce::Image::BitmapData pixelsBefore(before, juce::Image::BitmapData::readOnly);
  const juce::Image::BitmapData pixelsAfter(after, juce::Image::BitmapData::readOnly);
  return findMatchingBounds(before.getBounds().getIntersection(after.getBounds()), [&](int x, int y) {
    return pixelsBefore.getPixelColour(x, y) != pixelsAfter.getPixelColour(x, y);
  });
}

void runXdotool(const juce::String& commands) {
  juce::ChildProcess process;
  const bool hasStarted = process.start("xdotool " + commands);
  const juce::String output = process.readAllProcessOutput();
  if (!hasStarted || !process.waitForProcessToFinish(-1) || process.getExitCode() != 0) {
    throw std::runtime_error(
        ("xdotool " + commands + " failed, or is not installed: " + output).toStdString());
  }
}

}  // namespace gyrefold::test
