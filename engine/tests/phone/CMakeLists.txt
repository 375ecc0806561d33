find_package(PkgConfig REQUIRED)
pkg_check_modules(HostLibraries REQUIRED IMPORTED_TARGET jack javascriptcoregtk-4.1)

set(spec "${Gyrefold_SOURCE_DIR}/src/services/engine/phone/specs/NativeGyrefold.ts")
set(generator "${Gyrefold_SOURCE_DIR}/scripts/generateModuleHeader.js")
add_custom_command(
  OUTPUT GyrefoldSpecsJSI.h
  COMMAND "${NODE_EXECUTABLE}" "${generator}" "${spec}" "${CMAKE_CURRENT_BINARY_DIR}"
  DEPENDS "${generator}" "${spec}"
  VERBATIM)
add_custom_target(module_header DEPENDS GyrefoldSpecsJSI.h)

# React Native's own JSI and TurboModule code, on JavaScriptCore.
set(react_common "${Gyrefold_SOURCE_DIR}/node_modules/react-native/ReactCommon")
set(turbo_module "${react_common}/react/nativemodule/core")
add_library(react_native_jsi STATIC
  "${react_common}/jsc/JSCRuntime.cpp"
  "${react_common}/jsi/jsi/jsi.cpp"
  "${react_common}/react/bridging/LongLivedObject.cpp"
  "${react_common}/react/utils/jsi-utils.cpp"
  "${turbo_module}/ReactCommon/TurboModule.cpp"
  "${turbo_module}/ReactCommon/TurboModuleBinding.cpp"
  "${turbo_module}/ReactCommon/TurboModuleWithJSIBindings.cpp")
target_include_directories(react_native_jsi SYSTEM PUBLIC
  "${CMAKE_CURRENT_BINARY_DIR}" stubs "${turbo_module}"
  "${react_common}" "${react_common}/callinvoker" "${react_common}/jsi")
target_link_libraries(react_native_jsi PUBLIC PkgConfig::HostLibraries)
set_target_properties(react_native_jsi PROPERTIES UNITY_BUILD ON)
gyrefold_optimise(react_native_jsi 1)

add_executable(phone_host main.cpp)
add_dependencies(phone_host module_header)
target_link_libraries(phone_host PRIVATE gyrefold_phone_shell gyrefold_ffmpeg react_native_jsi)
gyrefold_warn_about(main.cpp)
gyrefold_optimise(phone_host 1)

add_test(NAME phone_module_tests
  COMMAND "${NODE_EXECUTABLE}" --import tsx test/native/phoneModule.test.ts $<TARGET_FILE:phone_host>
  WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}")
