find_program(NODE_EXECUTABLE node REQUIRED)

cmake_path(SET repository NORMALIZE "${CMAKE_CURRENT_LIST_DIR}/../..")
set(generator "${repository}/scripts/generateParameterTable.ts")
set(generated "${CMAKE_CURRENT_BINARY_DIR}/generated")
set(table_header "${generated}/parameters/ParameterTable.h")
set(table_sources noteValues.ts parameters.ts parameterTable.ts taper.ts)
list(TRANSFORM table_sources PREPEND "${repository}/src/services/patch/")

add_custom_command(
  OUTPUT "${table_header}"
  COMMAND "${NODE_EXECUTABLE}" --import tsx "${generator}" "${table_header}"
  DEPENDS "${generator}" ${table_sources}
  WORKING_DIRECTORY "${repository}"
  VERBATIM)

add_library(gyrefold_parameters INTERFACE "${table_header}")
target_include_directories(gyrefold_parameters INTERFACE "${repository}/engine" "${generated}")
target_compile_features(gyrefold_parameters INTERFACE cxx_std_20)
