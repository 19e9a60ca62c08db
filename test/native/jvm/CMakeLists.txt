# Builds Android's CMake project for the host's JVM. The NDK would provide jni.h.
cmake_minimum_required(VERSION 3.22)
project(smb_jni_host LANGUAGES C CXX)

find_program(javac_program javac REQUIRED)
file(REAL_PATH "${javac_program}" javac_path)
cmake_path(SET jdk_include_directory NORMALIZE "${javac_path}/../../include")

set(CMAKE_LIBRARY_OUTPUT_DIRECTORY "${PROJECT_BINARY_DIR}")
add_subdirectory(../../../modules/smb/android android)
target_include_directories(smb_jni SYSTEM PRIVATE
  "${jdk_include_directory}" "${jdk_include_directory}/linux" "${jdk_include_directory}/darwin")
target_compile_options(smb_jni PRIVATE -Werror)
