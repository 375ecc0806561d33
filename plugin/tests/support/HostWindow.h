#pragma once

#include <atomic>

#include "tests/support/HostedPlugin.h"

namespace gyrefold::test {

// From src/components/theme.ts.
inline constexpr std::uint32_t kFirstBandColour = 0xFFFF8A5B;
inline constexpr std::uint32_t kLastBandColour = 0xFF7FB2FF;

/// A host's window around the plugin's editor, positioned at the screen's origin.
class HostWindow final : private juce::KeyListener {
 public:
  explicit HostWindow(HostedPlugin& plugin);
  ~HostWindow() override;
  HostWindow(const HostWindow&) = delete;
  HostWindow& operator=(const HostWindow&) = delete;

  [[nodiscard]] EditorSize getSize() const;
  void setSize(EditorSize size) const;
  [[nodiscard]] int getSpacePressCount() const { return spacePressCount_; }

  [[nodiscard]] juce::Image takeScreenshot() const;

  /// The bounding box of the pixels that have exactly this colour.
  [[nodiscard]] juce::Rectangle<int> findColourBounds(std::uint32_t argb) const;
  [[nodiscard]] bool isMainScreenVisible() const { return !findColourBounds(kFirstBandColour).isEmpty(); }

 private:
  bool keyPressed(const juce::KeyPress& key, juce::Component* /*origin*/) override {
    if (key == juce::KeyPress::spaceKey) ++spacePressCount_;
    return true;
  }

  std::atomic<int> spacePressCount_{0};
  std::unique_ptr<juce::Component> frame_;
  std::unique_ptr<juce::AudioProcessorEditor> editor_;
};

/// The bounding box of the pixels that differ.
juce::Rectangle<int> findChangedBounds(const juce::Image& before, const juce::Image& after);

void runXdotool(const juce::String& commands);

}  // namespace gyrefold::test
