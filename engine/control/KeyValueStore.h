#pragma once

#include <cstddef>
#include <filesystem>
#include <map>
#include <optional>
#include <string>
#include <string_view>
#include <utility>
#include <vector>

namespace gyrefold {

/// Texts by key, a file each, in a folder that other processes may use at the same time.
/// Each call throws a `std::exception` that names the cause when the system refuses.
class KeyValueStore {
 public:
  /// Any key this long makes a legal file name, even if each byte needs an escape.
  static constexpr std::size_t kMaxKeyBytes = 80;
  static constexpr std::size_t kMaxValueBytes = std::size_t{16} << 20U;

  /// The folder is made at the first write.
  explicit KeyValueStore(std::filesystem::path folder) : folder_(std::move(folder)) {}

  [[nodiscard]] std::optional<std::string> get(std::string_view key) const;
  [[nodiscard]] std::vector<std::string> keys() const;

  /// Each value is replaced atomically, and all are on disk when this returns.
  void set(const std::map<std::string, std::string>& entries) const;
  void remove(std::string_view key) const;

 private:
  std::filesystem::path folder_;
};

}  // namespace gyrefold
