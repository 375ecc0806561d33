#pragma once

#include <cstddef>
#include <vector>

namespace gyrefold {

/// Finds the coefficients that come closest to many weighted wishes of the form `terms · coefficients =
/// goal`.
class LeastSquares {
 public:
  explicit LeastSquares(std::size_t coefficientCount);

  void wish(const std::vector<double>& terms, double goal, double weight);

  [[nodiscard]] std::vector<float> solve() const;

 private:
  /// The normal equations, each with its right-hand side last.
  std::vector<std::vector<double>> equations_;
};

}  // namespace gyrefold
