file(GLOB_RECURSE page_sources CONFIGURE_DEPENDS
  "${Gyrefold_SOURCE_DIR}/assets/*" "${Gyrefold_SOURCE_DIR}/src/*" "${Gyrefold_SOURCE_DIR}/web/*")
set(page_tools package-lock.json scripts/embedPage.ts vite.editor.config.mts vite.shared.mts)
list(TRANSFORM page_tools PREPEND "${Gyrefold_SOURCE_DIR}/")
add_custom_command(
  OUTPUT Page.cpp
  COMMAND "${NODE_EXECUTABLE}" --import tsx scripts/embedPage.ts "${CMAKE_CURRENT_BINARY_DIR}/Page.cpp"
  DEPENDS ${page_sources} ${page_tools}
  WORKING_DIRECTORY "${Gyrefold_SOURCE_DIR}"
  VERBATIM)
add_library(gyrefold_page STATIC Page.cpp)
target_include_directories(gyrefold_page PUBLIC "${Gyrefold_SOURCE_DIR}/plugin")

gyrefold_add_library(gyrefold_view InterfaceView.cpp)
target_link_libraries(gyrefold_view PUBLIC gyrefold_control gyrefold_juce_gui)
target_include_directories(gyrefold_view PUBLIC "${Gyrefold_SOURCE_DIR}/plugin")

if(CMAKE_SYSTEM_NAME STREQUAL "Linux")
  target_sources(gyrefold_view PRIVATE linux/ProgramWebView.cpp linux/ViewProcess.cpp)

  find_package(PkgConfig REQUIRED)
  pkg_check_modules(WebKit REQUIRED IMPORTED_TARGET webkit2gtk-4.1>=2.40 gtk+-x11-3.0 x11)
  add_executable(gyrefold-view
    linux/program/FileChooser.cpp linux/program/main.cpp linux/program/PageView.cpp linux/program/PlugWindow.cpp)
  target_link_libraries(gyrefold-view PRIVATE gyrefold_page PkgConfig::WebKit)
  gyrefold_compile_as_one(gyrefold-view)
  install(TARGETS gyrefold-view DESTINATION . COMPONENT products)
else()
  target_sources(gyrefold_view PRIVATE juce/JuceWebView.cpp)
  target_link_libraries(gyrefold_view PRIVATE gyrefold_page)
endif()
gyrefold_compile_as_one(gyrefold_view)
gyrefold_optimise(gyrefold_view 1)

# Keeps a copy of the view program beside a product's binary, where `gyrefold_view` looks for it.
function(gyrefold_ship_view product)
  if(NOT TARGET gyrefold-view)
    return()
  endif()
  add_dependencies(${product} gyrefold-view)
  set_property(TARGET ${product} APPEND PROPERTY LINK_DEPENDS $<TARGET_FILE:gyrefold-view>)
  add_custom_command(TARGET ${product} POST_BUILD
    COMMAND "${CMAKE_COMMAND}" -E copy $<TARGET_FILE:gyrefold-view> $<TARGET_FILE_DIR:${product}>
    VERBATIM)
endfunction()
