use hound::WavReader;
use synthesis::{compute_waveform_peaks, encode_wav};

#[test]
fn wav_file_holds_mono_16_bit_samples_at_the_given_rate() {
    let file = encode_wav(&[0.0, 0.5, -1.0, 2.0], 4_000);

    let reader = WavReader::new(file.as_slice()).unwrap();
    assert_eq!(
        (reader.spec().channels, reader.spec().sample_rate),
        (1, 4_000)
    );
    let samples: Vec<i16> = reader.into_samples().map(Result::unwrap).collect();
    assert_eq!(samples, [0, 16_384, -32_767, 32_767]);
}

#[test]
fn waveform_has_the_absolute_peak_of_each_bucket() {
    assert_eq!(
        compute_waveform_peaks(&[0.1, -0.4, 0.2, 0.0, -0.1, 0.05], 3),
        [0.4, 0.2, 0.1]
    );
}

#[test]
fn waveform_of_no_samples_is_flat() {
    assert_eq!(compute_waveform_peaks(&[], 2), [0.0, 0.0]);
}
