const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const ANDROID = 'Copyright (c) The Android Open Source Project';

/** What ships besides the npm dependencies. A licence with a file in `texts/` is shown in full under the notice. */
export const OTHER_LIBRARIES: readonly [name: string, licence: string, notice: string][] = [
  // The engine, the plugin and the desktop app.
  [
    'JUCE',
    'GPL-3.0, AGPL-3.0 or commercial',
    'Copyright (c) Raw Material Software Limited. JUCE 7 is under the GNU General Public License 3 and JUCE 8 under the GNU Affero General Public License 3 (gnu.org/licenses), or either under a commercial JUCE licence (juce.com).',
  ],
  [
    'VST 3 SDK',
    'GPL-3.0 or commercial',
    'Copyright (c) Steinberg Media Technologies GmbH. The copy in JUCE 7 is under the GNU General Public License 3 (gnu.org/licenses) or the Steinberg VST 3 licence. VST is a trademark of Steinberg Media Technologies GmbH.',
  ],
  ['LV2', 'ISC', 'Copyright (c) 2006-2022 Steve Harris, David Robillard'],
  ['FLAC', 'BSD-3-Clause', 'Copyright (c) 2000-2009 Josh Coalson, 2011-2022 Xiph.Org Foundation'],
  ['Ogg', 'BSD-3-Clause', 'Copyright (c) 1994-2020 Xiph.Org Foundation'],
  ['Vorbis', 'BSD-3-Clause', 'Copyright (c) 2002-2020 Xiph.Org Foundation'],
  ['zlib', 'Zlib', 'Copyright (c) 1995-2022 Jean-loup Gailly and Mark Adler'],
  ['libpng', 'libpng-2.0', 'Copyright (c) 1995-2022 The PNG Reference Library Authors'],
  ['libjpeg', 'IJG', 'This software is based in part on the work of the Independent JPEG Group.'],
  ['HarfBuzz', 'MIT-Modern-Variant', 'Copyright (c) Google, Inc., Behdad Esfahbod and other contributors'],
  ['SheenBidi', 'Apache-2.0', 'Copyright (c) Muhammad Tayyab Akram'],
  ['JSON for Modern C++', 'MIT', 'Copyright (c) 2013-2022 Niels Lohmann'],
  [
    'WebKitGTK and GTK',
    'LGPL-2.1',
    "On Linux, Gyrefold links to the system's own copies, under the GNU Lesser General Public License 2.1 (gnu.org/licenses).",
  ],
  [
    'FFmpeg',
    'LGPL-2.1 or GPL-2.0',
    "The Linux desktop app links to the system's own copy. FFmpeg is under the GNU Lesser General Public License 2.1 or later, and some builds, Debian's among them, are under the GNU General Public License 2 or later (gnu.org/licenses).",
  ],

  // What the build tools add to the browser app.
  ['Workbox', 'MIT', 'Copyright 2018 Google LLC'],
  ['wasi-libc and musl', 'MIT', 'Copyright (c) wasi-libc contributors, Rich Felker and other contributors'],
  ['LLVM libc++', 'Apache-2.0', 'Part of the LLVM Project, under this licence with the LLVM Exceptions.'],

  // What JUCE and React Native bring to the phone app.
  ['Oboe', 'Apache-2.0', ANDROID],
  ['AndroidX', 'Apache-2.0', ANDROID],
  ['Kotlin', 'Apache-2.0', 'Copyright (c) JetBrains s.r.o. and Kotlin Programming Language contributors'],
  ['OkHttp and Okio', 'Apache-2.0', 'Copyright (c) Square, Inc.'],
  ['Hermes, Yoga and Fresco', 'MIT', META],
  ['Folly, fbjni and SoLoader', 'Apache-2.0', META],
  ['Boost', 'BSL-1.0', 'Distributed under the Boost Software License 1.0 (boost.org/LICENSE_1_0.txt).'],
  ['double-conversion', 'BSD-3-Clause', 'Copyright (c) 2006-2011 the V8 project authors'],
  ['glog', 'BSD-3-Clause', 'Copyright (c) 2008 Google Inc.'],
  ['fmt', 'MIT', 'Copyright (c) Victor Zverovich and {fmt} contributors'],
  ['fast_float', 'MIT', 'Copyright (c) The fast_float authors'],
];
