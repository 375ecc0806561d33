// test/unit/valueText.test.ts runs the same cases against the TypeScript implementation.
#include <gtest/gtest.h>

#include "control/Files.h"
#include "control/StoredForms.h"
#include "parameters/Taper.h"
#include "processor/ValueText.h"

namespace gyrefold::test {
namespace {

Json readCases(const char* kind) {
  return readJson(readFile("test/fixtures/valueText.json", kMaxJsonBytes).value()).at(kind);
}

ParameterId getCaseId(const Json& testCase) { return findParameter(readText(testCase.at("id"))).value(); }

float getCaseValue(const Json& testCase) {
  return decodeValue(getCaseId(testCase), testCase.at("value")).value();
}

std::optional<float> parseCaseText(const Json& testCase) {
  return parseValue(infoOf(getCaseId(testCase)), readText(testCase.at("text")));
}

TEST(ValueText, FormatsValues) {
  for (const Json& testCase : readCases("format")) {
    EXPECT_EQ(formatValue(infoOf(getCaseId(testCase)), getCaseValue(testCase)),
              readText(testCase.at("text")));
  }
}

TEST(ValueText, ParsesValidText) {
  for (const Json& testCase : readCases("parse")) {
    EXPECT_EQ(parseCaseText(testCase), getCaseValue(testCase)) << writeJson(testCase);
  }
}

TEST(ValueText, RejectsInvalidText) {
  for (const Json& testCase : readCases("refuse"))
    EXPECT_EQ(parseCaseText(testCase), std::nullopt) << writeJson(testCase);
}

TEST(ValueText, ClampsANumberThatOverflowsAFloat) {
  const ParameterInfo& level = infoOf(bandParameter(0, BandField::levelDb));
  EXPECT_EQ(parseValue(level, "-" + std::string(200, '9')), level.min);
}

}  // namespace
}  // namespace gyrefold::test
