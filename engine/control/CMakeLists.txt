find_package(nlohmann_json 3.11 QUIET)
if(NOT nlohmann_json_FOUND)
  include(FetchContent)
  FetchContent_Declare(nlohmann_json
    URL https://github.com/nlohmann/json/releases/download/v3.11.3/json.tar.xz
    URL_HASH SHA256=d6c65aca6b1ed68e7a182f4757257b107ae403032760ed6ef121c9d55e81757d)
  FetchContent_MakeAvailable(nlohmann_json)
endif()

gyrefold_add_library(gyrefold_control
  Dispatcher.cpp
  Files.cpp
  FileUri.cpp
  Json.cpp
  KeyValueStore.cpp
  PageServices.cpp
  ParameterLink.cpp
  Requests.cpp
  SharedEngine.cpp
  SharedParameters.cpp
  StoredForms.cpp)
target_link_libraries(gyrefold_control PUBLIC gyrefold_dsp gyrefold_midi nlohmann_json::nlohmann_json)
gyrefold_compile_as_one(gyrefold_control)
gyrefold_optimise(gyrefold_control 2)
