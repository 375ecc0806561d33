include_guard(GLOBAL)

set(GYREFOLD_WARNINGS -Wall -Wextra -Wshadow -Wconversion $<$<BOOL:${GYREFOLD_TESTS}>:-Werror>)

# Warnings go on our own sources alone, since a target may also compile a library's.
function(gyrefold_warn_about)
  set_property(SOURCE ${ARGN} APPEND PROPERTY COMPILE_OPTIONS ${GYREFOLD_WARNINGS})
endfunction()

# Joins a target's sources, all of them ours, into one unit, so that large headers are read only once.
function(gyrefold_compile_as_one target)
  get_target_property(sources ${target} SOURCES)
  # CMake would keep a source with options of its own apart.
  set_property(SOURCE ${sources} PROPERTY COMPILE_OPTIONS)
  target_compile_options(${target} PRIVATE ${GYREFOLD_WARNINGS})
  set_target_properties(${target} PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 0)
endfunction()

# Sets a release build's optimisation level, for code where building time matters more than speed.
function(gyrefold_optimise target level)
  target_compile_options(${target} PRIVATE $<$<NOT:$<CONFIG:Debug>>:-O${level}>)
endfunction()

function(gyrefold_add_library name)
  add_library(${name} STATIC ${ARGN})
  gyrefold_warn_about(${ARGN})
endfunction()

# A GoogleTest program, which CTest runs as one test in the repository's root.
function(gyrefold_add_test name)
  find_package(GTest REQUIRED)
  add_executable(${name} ${ARGN})
  gyrefold_warn_about(${ARGN})
  gyrefold_optimise(${name} 0)
  target_link_libraries(${name} PRIVATE GTest::gtest_main)
  add_test(NAME ${name} COMMAND ${name} WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}")
endfunction()
