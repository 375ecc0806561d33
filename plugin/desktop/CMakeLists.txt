if(IOS)
  return()
endif()

# macOS loads an AUv3 only from an app whose bundle ID is a prefix of the extension's.
juce_add_gui_app(gyrefold_desktop
  PRODUCT_NAME Gyrefold
  COMPANY_NAME Gyrefold
  BUNDLE_ID app.gyrefold.plugin
  ICON_BIG "${Gyrefold_SOURCE_DIR}/assets/icon/icon-512.png"
  MICROPHONE_PERMISSION_ENABLED TRUE
  MICROPHONE_PERMISSION_TEXT "Gyrefold plays your instrument or voice through its effect. Nothing is recorded.")
target_sources(gyrefold_desktop PRIVATE DesktopApp.cpp)
gyrefold_warn_about(DesktopApp.cpp)
gyrefold_optimise(gyrefold_desktop 1)
target_compile_definitions(gyrefold_desktop PRIVATE GYREFOLD_VERSION="${PROJECT_VERSION}")
target_link_libraries(gyrefold_desktop PRIVATE gyrefold_player gyrefold_view)
gyrefold_ship_view(gyrefold_desktop)

if(CMAKE_SYSTEM_NAME STREQUAL "Linux")
  find_package(PkgConfig REQUIRED)
  pkg_check_modules(Ffmpeg REQUIRED IMPORTED_TARGET libavcodec libavformat libavutil libswresample)
  gyrefold_add_library(gyrefold_ffmpeg FfmpegDecoder.cpp)
  target_include_directories(gyrefold_ffmpeg PUBLIC ..)
  target_link_libraries(gyrefold_ffmpeg PUBLIC gyrefold_player PRIVATE PkgConfig::Ffmpeg)
  target_link_libraries(gyrefold_desktop PRIVATE gyrefold_ffmpeg)
endif()

if(TARGET Gyrefold_AUv3)
  add_dependencies(gyrefold_desktop Gyrefold_AUv3)
  set_target_properties(gyrefold_desktop PROPERTIES XCODE_EMBED_APP_EXTENSIONS Gyrefold_AUv3)
endif()

add_dependencies(gyrefold_products gyrefold_desktop)
install(TARGETS gyrefold_desktop DESTINATION . COMPONENT products)
