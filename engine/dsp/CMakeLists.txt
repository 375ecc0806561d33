gyrefold_add_library(gyrefold_dsp
  ChainAvx2.cpp
  ChainBaseline.cpp
  Engine.cpp
  design/DelayKernel.cpp
  design/LeastSquares.cpp
  design/OversamplingFilters.cpp
  design/RoomPlan.cpp)
target_link_libraries(gyrefold_dsp PUBLIC gyrefold_parameters)

# In debug builds too: the vector wrappers cost nothing only once they are inlined.
target_compile_options(gyrefold_dsp PRIVATE -O3 -ffp-contract=fast -fno-math-errno)
