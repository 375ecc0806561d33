// Audio export, as src/services/engine/wasm/wasmExports.ts declares it. Frame counts cross as doubles,
// since JavaScript would get a 64-bit integer as a BigInt.
#include <cstdint>
#include <memory>

#include "bounce/Bounce.h"

namespace gyrefold::wasm {
namespace {

std::unique_ptr<Bounce> bounce;
Bounce::Output output;

}  // namespace

/// Returns false when the recording is too long.
[[clang::export_name("startBounce")]] bool startBounce(const ParameterValues& patch,
                                                       std::uint32_t sampleRateHz, double sourceFrames) {
  bounce = std::make_unique<Bounce>(patch, sampleRateHz, static_cast<std::uint64_t>(sourceFrames));
  return !bounce->isTooLong();
}

[[clang::export_name("isBounceDone")]] bool isBounceDone() { return bounce->isDone(); }

[[clang::export_name("bounceFirstFrame")]] double bounceFirstFrame() {
  return static_cast<double>(bounce->nextInput().firstFrame);
}

[[clang::export_name("bounceFrameCount")]] std::size_t bounceFrameCount() {
  return bounce->nextInput().left.size();
}

[[clang::export_name("bounceLeft")]] float* bounceLeft() { return bounce->nextInput().left.data(); }

[[clang::export_name("bounceRight")]] float* bounceRight() { return bounce->nextInput().right.data(); }

/// Returns whether the bytes start the file.
[[clang::export_name("renderBounce")]] bool renderBounce() {
  output = bounce->render();
  return output.startsFile;
}

[[clang::export_name("bounceBytes")]] const std::uint8_t* bounceBytes() { return output.bytes.data(); }

[[clang::export_name("bounceByteCount")]] std::size_t bounceByteCount() { return output.bytes.size(); }

[[clang::export_name("bounceProgress")]] double bounceProgress() { return bounce->progress(); }

[[clang::export_name("bounceGainDb")]] float bounceGainDb() { return bounce->gainDb(); }

}  // namespace gyrefold::wasm
