#include "processor/ValueText.h"

#include <algorithm>
#include <array>
#include <cmath>
#include <utility>

#include "parameters/Taper.h"

namespace gyrefold {
namespace {

constexpr std::size_t kMaxTypedBytes = 256;
constexpr std::string_view kDigits = "0123456789";

/// What may follow a number besides its unit, and the power of ten that it stands for.
struct Suffix {
  std::string_view unit;
  std::string_view text;
  int power;
};
constexpr std::array<Suffix, 4> kSuffixes{
    {{"Hz", "k", 3}, {"Hz", "khz", 3}, {"s", "sec", 0}, {"s", "ms", -3}}};

constexpr std::array<std::pair<std::string_view, std::string_view>, 8> kPlainForms{{
    {"\u2212", "-"},
    {"\u2013", "-"},
    {"\u221e", "inf"},
    {"infinity", "inf"},
    {"\u00a0", " "},
    {"\u202f", " "},
    {"\t", " "},
    {"  ", " "},
}};

/// Dividing by a power of ten is exact where multiplying by its inverse is not.
double timesTenTo(double number, int power) {
  const double factor = std::pow(10.0, std::abs(power));
  return power < 0 ? number / factor : number * factor;
}

/// Negative where the last digits are not shown: 1234 Hz reads "1.23 kHz".
int decimalsShown(const ParameterInfo& info, double value) {
  if (info.unit == "%") return 0;
  if (info.unit == "s") return value < 1 ? 2 : 1;
  if (info.unit != "Hz") return 1;
  if (info.min < 10) return info.min < 1 ? 2 : 1;
  if (value < 1000) return 0;
  return value < 10000 ? -1 : -2;
}

std::string formatNumber(const ParameterInfo& info, double exact) {
  const int roundedAt = decimalsShown(info, exact);
  const double value = timesTenTo(std::floor(timesTenTo(exact, roundedAt) + 0.5), -roundedAt);
  const int decimals = decimalsShown(info, value);
  const bool inThousands = decimals < 0;

  std::string text = std::to_string(std::lround(timesTenTo(std::abs(value), decimals)));
  const auto places = static_cast<std::size_t>(inThousands ? decimals + 3 : decimals);
  while (text.size() <= places) text.insert(text.begin(), '0');
  if (places > 0) text.insert(text.size() - places, 1, '.');
  if (info.min < 0 && value != 0) text.insert(text.begin(), value < 0 ? '-' : '+');
  if (info.unit != "%") text += inThousands ? " k" : " ";
  return text.append(info.unit);
}

bool skip(std::string_view& text, std::string_view prefix) {
  if (!text.starts_with(prefix)) return false;
  text.remove_prefix(prefix.size());
  return true;
}

/// In lower case, with ASCII signs, single spaces, and none at the ends.
std::string plainForm(std::string_view typed) {
  std::string text(typed);
  for (char& letter : text) {
    if (letter >= 'A' && letter <= 'Z') letter += 'a' - 'A';
  }
  for (const auto& [form, plain] : kPlainForms) {
    for (auto at = text.find(form); at != std::string::npos; at = text.find(form)) {
      text.replace(at, form.size(), plain);
    }
  }
  if (text.ends_with(' ')) text.pop_back();
  return text.substr(text.starts_with(' ') ? 1 : 0);
}

std::size_t leadingDigitCount(std::string_view text) {
  return std::min(text.find_first_not_of(kDigits), text.size());
}

struct TypedNumber {
  double digits = 0;
  std::size_t wholeCount = 0;
  std::size_t decimalCount = 0;
  bool mayBeThousands = false;  ///< "1,200" is 1.2 to some and 1200 to others.
};

/// As after the 1 of "1 200", "1,200.5" and "1.200,5".
bool isAtThousandsMark(std::string_view text) {
  if (text.empty() || leadingDigitCount(text.substr(1)) != 3) return false;
  const std::string_view rest = text.substr(4);
  return text[0] == ' ' || (text[0] == ',' && rest.starts_with('.')) ||
         (text[0] == '.' && rest.starts_with(','));
}

TypedNumber takeNumber(std::string_view& text) {
  TypedNumber number;
  const auto takeDigits = [&] {
    const std::size_t count = leadingDigitCount(text);
    for (const char digit : text.substr(0, count)) number.digits = number.digits * 10 + (digit - '0');
    text.remove_prefix(count);
    return count;
  };
  const bool startsWithZero = text.starts_with('0');
  const auto isOneGroup = [&] { return number.wholeCount >= 1 && number.wholeCount <= 3; };

  number.wholeCount = takeDigits();
  if (isOneGroup() && isAtThousandsMark(text)) {
    text.remove_prefix(1);
    number.wholeCount += takeDigits();
  }
  if (skip(text, ".") || skip(text, ",")) number.decimalCount = takeDigits();
  number.mayBeThousands = isOneGroup() && !startsWithZero && number.decimalCount == 3;
  return number;
}

std::optional<int> powerOfSuffix(const ParameterInfo& info, std::string_view text) {
  if (text.empty() || text == plainForm(info.unit)) return 0;
  for (const Suffix& suffix : kSuffixes) {
    if (suffix.unit == info.unit && suffix.text == text) return suffix.power;
  }
  return std::nullopt;
}

std::optional<float> chooseReading(const ParameterInfo& info, float small, float large) {
  const float nearest = clampValue(info, small);
  if (nearest == small) return small;
  if (clampValue(info, large) == large) return large;
  return nearest == clampValue(info, large) ? std::optional(nearest) : std::nullopt;
}

std::optional<float> parseNumber(const ParameterInfo& info, std::string_view text) {
  const bool isNegative = !skip(text, "+") && skip(text, "-");
  skip(text, " ");
  if (isNegative && info.unit == "dB" && (text == "inf" || text == "infdb" || text == "inf db")) {
    return clampValue(info, kSilenceDb);
  }
  const TypedNumber number = takeNumber(text);
  skip(text, " ");
  const std::optional<int> power = powerOfSuffix(info, text);
  if (number.wholeCount + number.decimalCount == 0 || !power) return std::nullopt;

  const auto scaled = [&](int exponent) {
    const double size = timesTenTo(number.digits, exponent - static_cast<int>(number.decimalCount));
    return static_cast<float>(std::min<double>(size, std::numeric_limits<float>::max()) *
                              (isNegative ? -1 : 1));
  };
  if (number.mayBeThousands) return chooseReading(info, scaled(*power), scaled(*power + 3));
  return clampValue(info, scaled(*power));
}

}  // namespace

std::string formatValue(const ParameterInfo& info, float value) {
  const float legal = clampValue(info, value);
  if (info.kind == ParameterKind::toggle) return legal == 0 ? "Off" : "On";
  if (info.kind == ParameterKind::range) return legal == kSilenceDb ? "-inf dB" : formatNumber(info, legal);
  std::string name(info.choices[static_cast<std::size_t>(legal)]);
  if (name[0] >= 'a') name[0] -= 'a' - 'A';
  return name;
}

std::optional<float> parseValue(const ParameterInfo& info, std::string_view typed) {
  if (typed.size() > kMaxTypedBytes) return std::nullopt;
  const std::string text = plainForm(typed);
  if (info.kind == ParameterKind::range) return parseNumber(info, text);
  for (int step = 0; step <= static_cast<int>(info.max); ++step) {
    const auto value = static_cast<float>(step);
    if (text == plainForm(formatValue(info, value))) return value;
  }
  return std::nullopt;
}

}  // namespace gyrefold
