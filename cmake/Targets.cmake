include_guard(GLOBAL)

# Warnings go on our own sources alone: JUCE compiles its modules into the targets that use them.
function(gyrefold_warn_about)
  set_property(SOURCE ${ARGN} APPEND PROPERTY COMPILE_OPTIONS
    -Wall -Wextra -Wshadow -Wconversion $<$<BOOL:${GYREFOLD_TESTS}>:-Werror>)
endfunction()

function(gyrefold_add_library name)
  add_library(${name} STATIC ${ARGN})
  gyrefold_warn_about(${ARGN})
endfunction()

# A GoogleTest program, which CTest runs as one test.
function(gyrefold_add_test name)
  find_package(GTest REQUIRED)
  add_executable(${name} ${ARGN})
  gyrefold_warn_about(${ARGN})
  target_link_libraries(${name} PRIVATE GTest::gtest_main)
  add_test(NAME ${name} COMMAND ${name} WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}")
endfunction()
