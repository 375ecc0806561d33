# An object library, because each platform exports every PhoneShell method from a shared library.
add_library(gyrefold_phone_shell OBJECT PhoneFiles.cpp PhoneShell.cpp)
target_link_libraries(gyrefold_phone_shell PUBLIC gyrefold_player)
gyrefold_compile_as_one(gyrefold_phone_shell)
gyrefold_optimise(gyrefold_phone_shell 1)
