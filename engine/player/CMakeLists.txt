find_program(NODE_EXECUTABLE node REQUIRED)

file(GLOB loops CONFIGURE_DEPENDS "${Gyrefold_SOURCE_DIR}/assets/loops/*.flac")
set(generator "${Gyrefold_SOURCE_DIR}/scripts/generateDemoLoopSource.ts")
set(loop_source "${CMAKE_CURRENT_BINARY_DIR}/DemoLoops.cpp")
add_custom_command(
  OUTPUT "${loop_source}"
  COMMAND "${NODE_EXECUTABLE}" --import tsx "${generator}" "${loop_source}" ${loops}
  DEPENDS "${generator}" ${loops}
  WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}"
  VERBATIM)
add_library(gyrefold_demo_loops STATIC "${loop_source}")
target_include_directories(gyrefold_demo_loops PRIVATE ..)

gyrefold_add_library(gyrefold_player
  AudioPath.cpp
  DeviceMessages.cpp
  LiveInput.cpp
  Playback.cpp
  Player.cpp
  StandaloneShell.cpp
  files/AudioExport.cpp
  files/FileSource.cpp
  files/Mp3Layout.cpp
  files/PacketDecoder.cpp
  files/PlayQueue.cpp
  files/Recording.cpp
  files/Resampler.cpp
  files/StereoMix.cpp
  juce/JuceAudioDevices.cpp
  juce/JuceDecoders.cpp)
target_link_libraries(gyrefold_player
  PUBLIC gyrefold_control gyrefold_juce_audio
  PRIVATE gyrefold_bounce gyrefold_demo_loops)
gyrefold_compile_as_one(gyrefold_player)
