cmake_minimum_required(VERSION 3.22)

file(READ package.json package)
string(JSON version GET "${package}" version)
project(Gyrefold VERSION ${version} LANGUAGES C CXX)

option(GYREFOLD_TESTS "Build the tests" OFF)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_CXX_STANDARD_REQUIRED ON)
set(CMAKE_CXX_VISIBILITY_PRESET hidden)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
set(CMAKE_EXPORT_COMPILE_COMMANDS ON)

include(cmake/Targets.cmake)
enable_testing()

add_subdirectory(engine/parameters)
add_subdirectory(engine/midi)
