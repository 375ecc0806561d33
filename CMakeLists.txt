cmake_minimum_required(VERSION 3.22)

file(READ package.json package)
string(JSON version GET "${package}" version)
project(Gyrefold VERSION ${version} LANGUAGES C CXX)

option(GYREFOLD_PLUGIN "Build the plugin and the desktop app, which need JUCE's GUI modules" ON)
option(GYREFOLD_TESTS "Build the tests and declare the benchmarks" OFF)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_SCAN_FOR_MODULES OFF)
set(CMAKE_C_VISIBILITY_PRESET hidden)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_VISIBILITY_INLINES_HIDDEN ON)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)

# Leaves the parts of JUCE that nothing calls out of the products.
if(UNIX)
  add_compile_options(-ffunction-sections -fdata-sections)
  add_link_options(LINKER:$<IF:$<BOOL:${APPLE}>,-dead_strip,--gc-sections>)
endif()

include(cmake/Targets.cmake)
include(cmake/Sanitizers.cmake)
include(cmake/Juce.cmake)
enable_testing()

# What `npm run build:plugin` builds. Each product joins it, and installs as the component "products".
add_custom_target(gyrefold_products)

set(folders engine/parameters engine/midi engine/dsp engine/control engine/player engine/turbomodule)
if(EXISTS "${CMAKE_CURRENT_SOURCE_DIR}/engine/dsp/CMakeLists.txt")
  list(INSERT folders 3 engine/bounce)
endif()
if(GYREFOLD_PLUGIN)
  list(APPEND folders plugin plugin/desktop)
endif()
if(GYREFOLD_TESTS)
  list(APPEND folders engine/tests engine/bench plugin/tests)
endif()
foreach(folder IN LISTS folders)
  file(GLOB present CONFIGURE_DEPENDS "${folder}/CMakeLists.txt")
  if(present)
    add_subdirectory(${folder})
  endif()
endforeach()
