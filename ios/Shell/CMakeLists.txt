enable_language(OBJCXX)

# A dynamic framework, so that CMake resolves JUCE's link dependencies and the app's project lists none.
add_library(GyrefoldShell SHARED IosShell.mm)
set_target_properties(GyrefoldShell PROPERTIES
  FRAMEWORK TRUE
  LIBRARY_OUTPUT_DIRECTORY "${CMAKE_CURRENT_BINARY_DIR}/$<CONFIG>"
  MACOSX_FRAMEWORK_IDENTIFIER app.gyrefold.shell
  MACOSX_FRAMEWORK_BUNDLE_VERSION ${PROJECT_VERSION}
  MACOSX_FRAMEWORK_SHORT_VERSION_STRING ${PROJECT_VERSION}
  OBJCXX_STANDARD 20
  XCODE_ATTRIBUTE_CLANG_ENABLE_OBJC_ARC YES
  XCODE_ATTRIBUTE_CODE_SIGNING_ALLOWED NO
  XCODE_ATTRIBUTE_PRODUCT_BUNDLE_IDENTIFIER app.gyrefold.shell)
target_link_libraries(GyrefoldShell PRIVATE gyrefold_phone_shell "-framework AVFoundation" "-framework UIKit")
