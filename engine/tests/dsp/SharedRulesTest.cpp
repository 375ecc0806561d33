// test/unit/sharedRules.test.ts holds the TypeScript side to the same cases.
#include <gtest/gtest.h>

#include <cmath>
#include <fstream>
#include <nlohmann/json.hpp>
#include <string>

#include "dsp/CrossoverLimits.h"
#include "parameters/Taper.h"

namespace gyrefold {
namespace {

using nlohmann::json;

json casesOf(const char* rule) {
  return json::parse(std::ifstream("test/fixtures/sharedRules.json")).at(rule);
}

float numberOf(const json& value) { return value == "-inf" ? kSilenceDb : value.get<float>(); }

const ParameterInfo& parameterOf(const json& item) {
  const auto id = findParameter(item.at("id").get<std::string>());
  if (!id) throw std::invalid_argument(item.dump());
  return infoOf(*id);
}

bool isClose(float value, const json& expected) {
  return value == numberOf(expected) || std::abs(value / numberOf(expected) - 1) < 1e-5F;
}

TEST(SharedRulesTest, CrossoverLimits) {
  for (const json& item : casesOf("crossovers")) {
    const CrossoversHz limited = limitCrossovers(item.at("wanted").get<CrossoversHz>());
    EXPECT_TRUE(std::equal(limited.begin(), limited.end(), item.at("limited").begin(), isClose)) << item;
  }
}

TEST(SharedRulesTest, PositionOfAValue) {
  for (const json& item : casesOf("positionOf")) {
    EXPECT_PRED2(isClose, positionOf(parameterOf(item), numberOf(item.at("value"))), item.at("position"))
        << item;
  }
}

TEST(SharedRulesTest, ValueAtAPosition) {
  for (const json& item : casesOf("valueAt")) {
    EXPECT_PRED2(isClose, valueAt(parameterOf(item), numberOf(item.at("position"))), item.at("value"))
        << item;
  }
}

}  // namespace
}  // namespace gyrefold
