#include <gtest/gtest.h>

#include <future>
#include <set>

#include "control/Files.h"
#include "control/KeyValueStore.h"

namespace gyrefold::test {
namespace {

class Store : public testing::Test {
 protected:
  void TearDown() override { std::filesystem::remove_all(directory); }

  std::filesystem::path directory = std::filesystem::temp_directory_path() / uniqueFileName("");
  KeyValueStore store{directory};
};

TEST_F(Store, RoundTripsKeysThatAreNotValidFileNames) {
  const std::set<std::string> keys{"presets/a", "presets/A", "../escape", "Órgano 🎹", "100%"};
  for (const std::string& key : keys) store.set({{key, "value of " + key}});
  const std::vector<std::string> storedKeys = store.keys();
  EXPECT_EQ(std::set(storedKeys.begin(), storedKeys.end()), keys);
  for (const std::string& key : keys) EXPECT_EQ(store.get(key), "value of " + key);
}

TEST_F(Store, RemovesOnlyTheGivenKey) {
  store.set({{"a", "1"}, {"b", "2"}});
  store.remove("a");
  EXPECT_EQ(store.keys(), std::vector<std::string>{"b"});
}

TEST_F(Store, RejectedBatchWritesNothing) {
  store.set({{"a", "old"}});
  EXPECT_THROW(store.set({{"a", "new"}, {std::string(KeyValueStore::kMaxKeyBytes + 1, 'z'), ""}}),
               std::length_error);
  EXPECT_EQ(store.get("a"), "old");
}

TEST_F(Store, ConcurrentWritersLoseNoKeyAndTearNoValue) {
  constexpr int kWriteCount = 25;
  const auto writeEntries = [this](char writer) {
    const KeyValueStore ownStore(directory);
    for (int index = 0; index < kWriteCount; ++index) {
      ownStore.set({{writer + std::to_string(index), "preset"}, {"index", std::string(100'000, writer)}});
      const std::string shared = ownStore.get("index").value();
      EXPECT_TRUE(shared == std::string(100'000, shared.front()));
    }
  };
  auto otherWriter = std::async(std::launch::async, writeEntries, 'a');
  writeEntries('b');
  otherWriter.get();
  EXPECT_EQ(store.keys().size(), 2 * kWriteCount + 1);
}

}  // namespace
}  // namespace gyrefold::test
