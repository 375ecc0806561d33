# JUCE's own targets compile every module again into each program that links them. These compile once:
#   gyrefold_juce_audio  core, events, audio basics, devices and formats
#   gyrefold_juce_gui    the above, with graphics, windows and audio processors (if GYREFOLD_PLUGIN)
include_guard(GLOBAL)

# JUCE_DIR, from the command line or the environment, names a JUCE checkout or an installed package.
if(NOT JUCE_DIR AND DEFINED ENV{JUCE_DIR})
  file(TO_CMAKE_PATH "$ENV{JUCE_DIR}" JUCE_DIR)
endif()
if(EXISTS "${JUCE_DIR}/modules/juce_core")
  if(NOT GYREFOLD_PLUGIN)
    set(JUCE_MODULES_ONLY ON CACHE BOOL "Leave out JUCE's build tools")
  endif()
  add_subdirectory("${JUCE_DIR}" juce EXCLUDE_FROM_ALL)
else()
  find_package(JUCE CONFIG QUIET)
  if(NOT JUCE_FOUND)
    message(FATAL_ERROR "JUCE was not found. Install juce-modules-source, or set JUCE_DIR to your JUCE 8 folder.")
  endif()
  # Debian's JUCE leaves the codecs to the system.
  if(CMAKE_SYSTEM_NAME STREQUAL "Linux")
    find_package(PkgConfig REQUIRED)
    pkg_check_modules(AudioCodecs REQUIRED IMPORTED_TARGET flac vorbisfile vorbisenc vorbis ogg zlib)
    pkg_check_modules(ImageCodecs REQUIRED IMPORTED_TARGET libpng libjpeg)
  endif()
endif()

set(juce_audio_modules juce_audio_devices juce_audio_formats)
set(juce_gui_modules)
if(GYREFOLD_PLUGIN)
  set(juce_gui_modules juce_audio_processors)
endif()

# Every unit that includes JUCE must see the same settings, since they change the layout of its classes.
add_library(gyrefold_juce_headers INTERFACE)
target_compile_definitions(gyrefold_juce_headers INTERFACE
  JUCE_DISPLAY_SPLASH_SCREEN=0
  JUCE_JACK=$<PLATFORM_ID:Linux>
  JUCE_JACK_CLIENT_NAME="Gyrefold"
  JUCE_USE_CURL=0
  JUCE_USE_MP3AUDIOFORMAT=1
  JUCE_USE_WIN_WEBVIEW2_WITH_STATIC_LINKING=$<PLATFORM_ID:Windows>
  JUCE_VST3_CAN_REPLACE_VST2=0
  JUCE_WEB_BROWSER=$<NOT:$<PLATFORM_ID:Linux>>)
if(IOS)
  # Without a list, JUCE probes every sample rate each time it opens the device, and may select 16 kHz.
  target_compile_definitions(gyrefold_juce_headers INTERFACE "JUCE_IOS_AUDIO_EXPLICIT_SAMPLERATES=44100,48000")
endif()
foreach(module IN LISTS juce_audio_modules juce_gui_modules)
  target_compile_definitions(gyrefold_juce_headers INTERFACE
    $<TARGET_PROPERTY:${module},INTERFACE_COMPILE_DEFINITIONS>)
  target_include_directories(gyrefold_juce_headers SYSTEM INTERFACE
    $<TARGET_PROPERTY:${module},INTERFACE_INCLUDE_DIRECTORIES>)
endforeach()

add_library(gyrefold_juce_audio STATIC)
target_link_libraries(gyrefold_juce_audio
  PUBLIC gyrefold_juce_headers
  PRIVATE ${juce_audio_modules} $<TARGET_NAME_IF_EXISTS:PkgConfig::AudioCodecs>)
gyrefold_optimise(gyrefold_juce_audio 2)

if(GYREFOLD_PLUGIN)
  add_library(gyrefold_juce_gui STATIC
    "$<FILTER:$<TARGET_PROPERTY:juce_audio_processors,INTERFACE_SOURCES>,EXCLUDE,/juce_(core|events|audio_basics)/>")
  target_link_libraries(gyrefold_juce_gui
    PUBLIC gyrefold_juce_audio
    PRIVATE $<TARGET_NAME_IF_EXISTS:PkgConfig::ImageCodecs>
    INTERFACE $<LINK_ONLY:juce_audio_processors>)
  # juce_audio_devices refers to juce_graphics whenever that module is in the build.
  target_link_libraries(gyrefold_juce_audio INTERFACE $<LINK_ONLY:gyrefold_juce_gui>)
  # These modules only hold a window open for the web view, and level 1 builds them far sooner.
  gyrefold_optimise(gyrefold_juce_gui 1)
  if(WIN32)
    list(APPEND CMAKE_MODULE_PATH "${JUCE_CMAKE_UTILS_DIR}")
    find_package(WebView2 REQUIRED)
    target_link_libraries(gyrefold_juce_gui PRIVATE juce::juce_webview2)
    target_compile_options(gyrefold_juce_gui PRIVATE $<TARGET_PROPERTY:juce_gui_basics,INTERFACE_COMPILE_OPTIONS>)
  endif()
endif()
