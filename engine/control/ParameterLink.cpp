#include "control/ParameterLink.h"

#include <cmath>

#include "parameters/Taper.h"

namespace gyrefold {
namespace {

// A host plays edits back to the plugin a few blocks late, so for a moment it holds an older value.
constexpr int kReportsToSettle = 4;

/// A value comes back from a host rounded, after its trip through a position from 0 to 1.
bool isSameButForRounding(ParameterId id, float first, float second) {
  constexpr float kRounding = 1e-6F;
  return first == second ||
         std::abs(positionOf(infoOf(id), first) - positionOf(infoOf(id), second)) < kRounding;
}

}  // namespace

ParameterLink::ParameterLink(SharedParameters& parameters, Shell& shell)
    : parameters_(parameters), shell_(shell), seen_(parameters.values()) {}

void ParameterLink::reset() {
  for (const ParameterId id : kParameterIds) endGesture(id);
  seen_ = parameters_.values();
  reportsToSettle_ = {};
}

void ParameterLink::beginGesture(ParameterId id) {
  if (inGesture_[indexOf(id)]) return;
  inGesture_[indexOf(id)] = true;
  shell_.beginGesture(id);
}

void ParameterLink::endGesture(ParameterId id) {
  if (!inGesture_[indexOf(id)]) return;
  inGesture_[indexOf(id)] = false;
  shell_.endGesture(id);
}

void ParameterLink::edit(ParameterChange change) {
  const auto [id, value] = change;
  seen_[indexOf(id)] = value;
  if (isSameButForRounding(id, value, parameters_.get(id))) return;
  reportsToSettle_[indexOf(id)] = kReportsToSettle;

  const bool standsAlone = !inGesture_[indexOf(id)];
  beginGesture(id);
  shell_.setParameter(id, value);
  if (standsAlone) endGesture(id);
}

void ParameterLink::editAtOnce(std::span<const ParameterChange> changes) {
  const SharedParameters::Batch batch(parameters_);
  for (const ParameterChange change : changes) edit(change);
}

Json ParameterLink::takeUnseen() {
  Json::object_t unseen;
  for (const ParameterId id : kParameterIds) {
    const std::size_t index = indexOf(id);
    const float value = parameters_.get(id);
    if (reportsToSettle_[index] > 0) {
      --reportsToSettle_[index];
    } else if (!inGesture_[index] && !isSameButForRounding(id, value, seen_[index])) {
      seen_[index] = value;
      unseen.emplace(infoOf(id).id, encodeValue(id, value));
    }
  }
  return unseen;
}

}  // namespace gyrefold
