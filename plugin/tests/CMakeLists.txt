find_package(X11 REQUIRED)

gyrefold_add_test(plugin_fuzz_tests
  sanitized/CorruptInputTest.cpp sanitized/HostTimelineTest.cpp sanitized/ValueTextTest.cpp)
gyrefold_compile_as_one(plugin_fuzz_tests)
gyrefold_sanitize(plugin_fuzz_tests address,undefined gyrefold_plugin gyrefold_control)

gyrefold_add_test(plugin_thread_tests sanitized/ThreadTest.cpp)
gyrefold_sanitize(plugin_thread_tests thread gyrefold_plugin gyrefold_control gyrefold_midi gyrefold_dsp)

# The products contain none of JUCE's host code, so the tests rebuild that module with it enabled.
add_library(gyrefold_juce_host STATIC
  "$<FILTER:$<TARGET_PROPERTY:juce_audio_processors,INTERFACE_SOURCES>,INCLUDE,/juce_audio_processors>")
target_compile_definitions(gyrefold_juce_host PUBLIC JUCE_PLUGINHOST_LV2=1 JUCE_PLUGINHOST_VST3=1)
target_link_libraries(gyrefold_juce_host PUBLIC gyrefold_juce_gui)
gyrefold_optimise(gyrefold_juce_host 0)

foreach(format IN ITEMS VST3 LV2)
  set(${format}_bundle "$<GENEX_EVAL:$<TARGET_PROPERTY:Gyrefold_${format},JUCE_PLUGIN_ARTEFACT_FILE>>")
endforeach()
gyrefold_add_library(gyrefold_test_host support/HostedPlugin.cpp support/HostWindow.cpp)
target_compile_definitions(gyrefold_test_host PUBLIC GYREFOLD_VST3="${VST3_bundle}" GYREFOLD_LV2="${LV2_bundle}")
target_link_libraries(gyrefold_test_host PUBLIC gyrefold_juce_host gyrefold_plugin PRIVATE X11::X11)
add_dependencies(gyrefold_test_host Gyrefold_VST3 Gyrefold_LV2)
gyrefold_compile_as_one(gyrefold_test_host)
gyrefold_optimise(gyrefold_test_host 1)

add_executable(plugin_hosted_tests
  hosted/AudioTest.cpp
  hosted/EditorTest.cpp
  hosted/main.cpp
  hosted/MidiAndTempoTest.cpp
  hosted/ParameterTest.cpp
  hosted/StateTest.cpp)
gyrefold_compile_as_one(plugin_hosted_tests)
# A separate translation unit, because compilers assume that `malloc` modifies no variable.
target_sources(plugin_hosted_tests PRIVATE hosted/AllocationCount.cpp)
set_property(SOURCE hosted/AllocationCount.cpp PROPERTY SKIP_UNITY_BUILD_INCLUSION ON)
target_link_libraries(plugin_hosted_tests PRIVATE gyrefold_test_host GTest::gtest)
gyrefold_optimise(plugin_hosted_tests 0)

add_executable(gyrefold_plugin_bench EXCLUDE_FROM_ALL PluginBench.cpp)
gyrefold_warn_about(PluginBench.cpp)
target_link_libraries(gyrefold_plugin_bench PRIVATE gyrefold_test_host)
gyrefold_optimise(gyrefold_plugin_bench 0)

set(with_display xvfb-run --auto-servernum "--server-args=-noreset -screen 0 1600x1000x24")
set(run_typescript "${NODE_EXECUTABLE}" --import tsx)
add_test(NAME plugin_hosted_tests COMMAND plugin_hosted_tests --gtest_filter=-EditorWindow.*)
add_test(NAME plugin_editor_tests
  COMMAND ${with_display} $<TARGET_FILE:plugin_hosted_tests> --gtest_filter=EditorWindow.*)
add_test(NAME ardour_tests COMMAND ${run_typescript} test/native/ardour.test.ts "${VST3_bundle}")
add_test(NAME desktop_tests
  COMMAND ${with_display} ${run_typescript} test/native/desktop.test.ts $<TARGET_FILE:gyrefold_desktop>)

# XDG_DATA_HOME isolates the tests from the developer's own presets and settings.
set_tests_properties(plugin_hosted_tests plugin_editor_tests ardour_tests desktop_tests PROPERTIES
  WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}"
  ENVIRONMENT "XDG_DATA_HOME=${CMAKE_CURRENT_BINARY_DIR}/data")
# Two xvfb-run processes that start together may choose the same display number.
set_tests_properties(plugin_editor_tests desktop_tests PROPERTIES RESOURCE_LOCK display)
