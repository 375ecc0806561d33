#include "dsp/design/LeastSquares.h"

namespace gyrefold {

LeastSquares::LeastSquares(std::size_t coefficientCount)
    : equations_(coefficientCount, std::vector<double>(coefficientCount + 1)) {}

void LeastSquares::wish(const std::vector<double>& terms, double goal, double weight) {
  for (std::size_t row = 0; row < terms.size(); ++row) {
    const double scale = weight * weight * terms[row];
    for (std::size_t column = 0; column < terms.size(); ++column) {
      equations_[row][column] += scale * terms[column];
    }
    equations_[row].back() += scale * goal;
  }
}

// Gauss-Jordan elimination. Normal equations are positive definite, so it needs no pivoting.
std::vector<float> LeastSquares::solve() const {
  auto rows = equations_;
  const std::size_t count = rows.size();
  for (std::size_t pivot = 0; pivot < count; ++pivot) {
    for (std::size_t row = 0; row < count; ++row) {
      if (row == pivot) continue;
      const double scale = rows[row][pivot] / rows[pivot][pivot];
      for (std::size_t column = pivot; column <= count; ++column) {
        rows[row][column] -= scale * rows[pivot][column];
      }
    }
  }
  std::vector<float> coefficients(count);
  for (std::size_t row = 0; row < count; ++row) {
    coefficients[row] = static_cast<float>(rows[row].back() / rows[row][row]);
  }
  return coefficients;
}

}  // namespace gyrefold
