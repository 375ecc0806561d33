#include <gtest/gtest.h>
#include <sys/prctl.h>

#include "tests/support/MessageThread.h"

int main(int argumentCount, char** arguments) {
  // Reparents orphaned WebKit processes to this process, so that tests can detect leaked ones.
  prctl(PR_SET_CHILD_SUBREAPER, 1);
  testing::InitGoogleTest(&argumentCount, arguments);
  return gyrefold::test::runWithMessageLoop([] { return RUN_ALL_TESTS(); });
}
