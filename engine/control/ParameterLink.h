#pragma once

#include <array>
#include <span>

#include "control/SharedParameters.h"
#include "control/Shell.h"

namespace gyrefold {

/// Passes the interface's edits to the shell, and finds the changes that the interface has not seen.
class ParameterLink {
 public:
  ParameterLink(SharedParameters& parameters, Shell& shell);

  /// Ends every gesture, and takes the current values as seen.
  void reset();

  void beginGesture(ParameterId id);
  void endGesture(ParameterId id);
  void edit(ParameterChange change);
  void editAtOnce(std::span<const ParameterChange> changes);

  /// Called once a report. The stored values that the host or MIDI moved.
  Json takeUnseen();

 private:
  SharedParameters& parameters_;
  Shell& shell_;
  ParameterValues seen_;
  ParameterSet inGesture_;
  std::array<int, kParameterCount> reportsToSettle_{};
};

}  // namespace gyrefold
