ardour({ ["type"] = "dsp", name = "Test Tone", description = "A 10 kHz sine that depends only on the timeline." })

local TONE_HZ = 10000
local rate_hz

function dsp_ioconfig()
  return { { audio_in = 2, audio_out = 2 } }
end

function dsp_init(rate)
  rate_hz = rate
end

function dsp_run(inputs, outputs, frame_count)
  local start_frame = Session:transport_sample()
  local level = Session:transport_rolling() and 0.25 or 0
  for _, output in ipairs(outputs) do
    local samples = output:array()
    for frame = 1, frame_count do
      samples[frame] = level * math.sin(2 * math.pi * TONE_HZ * (start_frame + frame) / rate_hz)
    end
  end
end
