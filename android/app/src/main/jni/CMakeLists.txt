cmake_minimum_required(VERSION 3.22)

# React Native loads the library named "appmodules", and compiles each .cpp file of this directory into it.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

cmake_path(SET repository NORMALIZE "${CMAKE_CURRENT_SOURCE_DIR}/../../../../..")
set(GYREFOLD_PLUGIN OFF)
add_subdirectory("${repository}" gyrefold EXCLUDE_FROM_ALL)

# JUCE defines its own JNI_OnLoad, so it needs a second library. com.rmsl.juce.Java loads it by this name.
add_library(juce_jni SHARED shell/AndroidShell.cpp shell/MediaCodecDecoder.cpp)
target_link_libraries(juce_jni PRIVATE gyrefold_phone_shell mediandk)

target_include_directories(appmodules PRIVATE "${repository}/engine")
# The plain signature, because ReactNative-application.cmake uses it for this target.
target_link_libraries(appmodules juce_jni)
