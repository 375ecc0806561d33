find_package(nlohmann_json REQUIRED)
find_program(ARM_CXX_COMPILER aarch64-linux-gnu-g++ REQUIRED)
find_program(ARM_EMULATOR qemu-aarch64 REQUIRED)

gyrefold_add_test(dsp_tests EngineTest.cpp)
gyrefold_sanitize(dsp_tests address,undefined gyrefold_dsp)

gyrefold_add_test(shared_rules_tests SharedRulesTest.cpp)
target_link_libraries(shared_rules_tests PRIVATE gyrefold_parameters nlohmann_json::nlohmann_json)

gyrefold_add_test(realtime_tests RealtimeTest.cpp RealtimeGuard.cpp)
target_link_libraries(realtime_tests PRIVATE gyrefold_dsp)
set_property(DIRECTORY APPEND PROPERTY CMAKE_CONFIGURE_DEPENDS RealtimeGuard.cpp)
file(STRINGS RealtimeGuard.cpp forbidden REGEX "^FORBID")
list(TRANSFORM forbidden REPLACE "^FORBID\\(([^,]+),.*" "LINKER:--wrap=\\1")
target_link_options(realtime_tests PRIVATE ${forbidden})

add_executable(render_blocks RenderBlocks.cpp)
gyrefold_warn_about(RenderBlocks.cpp)
target_link_libraries(render_blocks PRIVATE gyrefold_dsp)

# One build tree has one compiler, so the Arm program is a command. It is stale whenever the native one is.
add_custom_command(
  OUTPUT render_blocks_arm
  COMMAND "${ARM_CXX_COMPILER}" -std=c++20 -static -o "${CMAKE_CURRENT_BINARY_DIR}/render_blocks_arm"
    "$<TARGET_PROPERTY:gyrefold_dsp,COMPILE_OPTIONS>"
    "-I$<JOIN:$<TARGET_PROPERTY:gyrefold_dsp,INCLUDE_DIRECTORIES>,;-I>"
    "$<TARGET_PROPERTY:gyrefold_dsp,SOURCES>" "${CMAKE_CURRENT_SOURCE_DIR}/RenderBlocks.cpp"
  DEPENDS render_blocks
  WORKING_DIRECTORY "$<TARGET_PROPERTY:gyrefold_dsp,SOURCE_DIR>"
  COMMAND_EXPAND_LISTS VERBATIM)
add_custom_target(render_blocks_neon ALL DEPENDS render_blocks_arm)

add_test(NAME builds_agree
  COMMAND "${NODE_EXECUTABLE}" --import tsx test/native/buildsAgree.ts
    "$<TARGET_FILE:render_blocks>" "${ARM_EMULATOR}" "${CMAKE_CURRENT_BINARY_DIR}/render_blocks_arm"
  WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}")
