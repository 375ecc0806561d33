add_subdirectory(dsp)
add_subdirectory(midi)
add_subdirectory(phone)
add_subdirectory(player)
