add_subdirectory(view)

gyrefold_add_library(gyrefold_plugin
  editor/Editor.cpp
  editor/PluginShell.cpp
  processor/HostParameter.cpp
  processor/HostState.cpp
  processor/HostTimeline.cpp
  processor/OfflineBounce.cpp
  processor/Processor.cpp
  processor/ValueText.cpp)
target_link_libraries(gyrefold_plugin PUBLIC gyrefold_view)
gyrefold_compile_as_one(gyrefold_plugin)
gyrefold_optimise(gyrefold_plugin 2)

# Hosts find a project's plugin by these names and codes, so none may ever change.
set(lv2_uri urn:gyrefold:rotary)
if(IOS)
  # JUCE names the extension as a child of this, which must be the phone app's own ID.
  set(bundle BUNDLE_ID app.gyrefold APP_GROUPS_ENABLED TRUE APP_GROUP_IDS group.app.gyrefold)
else()
  # WKWebView draws nothing in a sandbox without the client right, even for a page that is built in.
  set(bundle BUNDLE_ID app.gyrefold.plugin APP_SANDBOX_OPTIONS
    com.apple.security.files.user-selected.read-write com.apple.security.network.client)
endif()
# JUCE builds those of the formats that the platform has.
juce_add_plugin(Gyrefold
  FORMATS VST3 LV2 AU AUv3
  PRODUCT_NAME Gyrefold
  COMPANY_NAME Gyrefold
  DESCRIPTION "Four-band rotary modulation"
  PLUGIN_MANUFACTURER_CODE Gyre
  PLUGIN_CODE Rot4
  LV2URI ${lv2_uri}
  VST3_CATEGORIES Fx Modulation
  AU_MAIN_TYPE kAudioUnitType_MusicEffect
  NEEDS_MIDI_INPUT TRUE
  EDITOR_WANTS_KEYBOARD_FOCUS TRUE
  ${bundle})
target_sources(Gyrefold PRIVATE createPluginFilter.cpp)
gyrefold_warn_about(createPluginFilter.cpp)
# Debian's JUCE ignores LV2URI, and the plugin would not load.
target_compile_definitions(Gyrefold PUBLIC JucePlugin_LV2URI="${lv2_uri}")

# JUCE 8 links its modules here, and would compile them all a second time.
get_target_property(libraries Gyrefold LINK_LIBRARIES)
list(REMOVE_ITEM libraries juce::juce_audio_plugin_client)
set_property(TARGET Gyrefold PROPERTY LINK_LIBRARIES ${libraries})
target_link_libraries(Gyrefold PUBLIC gyrefold_plugin)
gyrefold_optimise(Gyrefold 1)
add_dependencies(gyrefold_products Gyrefold_All)

foreach(format IN ITEMS VST3 LV2 AU)
  if(TARGET Gyrefold_${format})
    gyrefold_optimise(Gyrefold_${format} 3)
    gyrefold_ship_view(Gyrefold_${format})
    install(DIRECTORY "$<GENEX_EVAL:$<TARGET_PROPERTY:Gyrefold_${format},JUCE_PLUGIN_ARTEFACT_FILE>>"
      DESTINATION . USE_SOURCE_PERMISSIONS COMPONENT products)
  endif()
endforeach()
