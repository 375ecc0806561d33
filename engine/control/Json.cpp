#include "control/Json.h"

#include <cmath>
#include <stdexcept>

namespace gyrefold {
namespace {

/// A first pass that builds nothing. The parser's own callback would do, but is quadratic in long arrays.
class LimitCheck final : public Json::json_sax_t {
 public:
  bool null() override { return count(); }
  bool boolean(bool /*value*/) override { return count(); }
  bool number_integer(number_integer_t /*value*/) override { return count(); }
  bool number_unsigned(number_unsigned_t /*value*/) override { return count(); }
  bool number_float(number_float_t /*value*/, const string_t& /*text*/) override { return count(); }
  bool string(string_t& /*value*/) override { return count(); }
  bool binary(binary_t& /*value*/) override { return count(); }
  bool key(string_t& /*key*/) override { return true; }
  bool start_object(std::size_t /*size*/) override { return nest(1) && count(); }
  bool start_array(std::size_t /*size*/) override { return nest(1) && count(); }
  bool end_object() override { return nest(-1); }
  bool end_array() override { return nest(-1); }

  bool parse_error(std::size_t position, const std::string& /*token*/,
                   const Json::exception& /*error*/) override {
    throw std::invalid_argument("The JSON is damaged at byte " + std::to_string(position) + ".");
  }

 private:
  bool count() {
    if (++valueCount_ > kMaxJsonValues) throw std::length_error("The JSON holds too many values.");
    return true;
  }

  bool nest(int levels) {
    depth_ += levels;
    if (depth_ > kMaxJsonDepth) throw std::length_error("The JSON is nested too deeply.");
    return true;
  }

  int valueCount_ = 0;
  int depth_ = 0;
};

}  // namespace

Json readJson(std::string_view text, std::size_t maxBytes) {
  if (text.size() > maxBytes) throw std::length_error("The JSON is too large.");
  LimitCheck limits;
  Json::sax_parse(text, &limits);
  return Json::parse(text);
}

std::string writeJson(const Json& json) { return json.dump(-1, ' ', false, Json::error_handler_t::replace); }

// `std::to_chars` would do this, but Apple's systems have it only from iOS 16.3 and macOS 13.3.
Json shortestNumber(float value) {
  constexpr int kMostExactDecimals = 22;
  const auto exact = static_cast<double>(value);
  double scale = 1.0;
  for (int decimals = 0; decimals <= kMostExactDecimals; ++decimals) {
    const double rounded = std::round(exact * scale) / scale;
    if (static_cast<float>(rounded) == value) return rounded;
    scale *= 10.0;
  }
  return exact;
}

int readInteger(const Json& json, int min, int max) {
  const auto number = json.get<double>();
  if (number < min || number > max || number != std::floor(number)) {
    throw std::out_of_range("Expected a whole number from " + std::to_string(min) + " to " +
                            std::to_string(max) + ".");
  }
  return static_cast<int>(number);
}

const std::string& readText(const Json& json) { return json.get_ref<const Json::string_t&>(); }

const Json::array_t& readArray(const Json& json) { return json.get_ref<const Json::array_t&>(); }

const Json::object_t& readObject(const Json& json) { return json.get_ref<const Json::object_t&>(); }

std::size_t readChoice(const Json& json, std::span<const std::string_view> names) {
  const auto name = std::find(names.begin(), names.end(), readText(json));
  if (name == names.end()) throw std::invalid_argument("Unknown choice.");
  return static_cast<std::size_t>(name - names.begin());
}

}  // namespace gyrefold
