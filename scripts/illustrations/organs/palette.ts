import { createRamp } from "../rendering/color";
import type { StrokeStyle } from "../rendering/scene";

export const BROWN_OUTLINE: StrokeStyle = { color: "#33261a", width: 1.25 };
export const GREEN_OUTLINE: StrokeStyle = { color: "#232a16", width: 1.35 };
export const FINE_OUTLINE: StrokeStyle = { color: "#232a16", width: 0.75 };
export const RED_OUTLINE: StrokeStyle = { color: "#45100e", width: 1.25 };

export const LEAF_RAMP = createRamp("#f2eebc #bcc474 #839a4a #4d6a36 #253a22");
export const COOL_LEAF_RAMP = createRamp("#eaeed2 #aabf8c #6d9060 #3e6244 #1e3428");
export const BRIGHT_LEAF_RAMP = createRamp("#f0f0c2 #b8ca78 #7ca04e #47723a #223f25");
export const UNDERSIDE_RAMP = createRamp("#eef0d4 #cbd6aa #a0b584 #6e8a60 #445c42");
export const AUTUMN_RAMP = createRamp("#f7ecb0 #dfcb68 #b3a244 #7b7230 #454420");
export const STEM_RAMP = createRamp("#e6e7b0 #b9c674 #87a04e #566f36 #31431f");
export const IVORY_RAMP = createRamp("#fffdf2 #f1e9cd #d5c7a0 #a5946c #6a5b40");
export const BROWN_RAMP = createRamp("#e0c795 #b8925c #87613a #573a24 #2e1e15");
export const RED_BARK_RAMP = createRamp("#e2c49a #b98a5e #8f5840 #5f3329 #341b18");
export const GRAY_BARK_RAMP = createRamp("#d9cfb8 #a5947a #756450 #4c3e32 #29211b");
export const WHITE_RAMP = createRamp("#ffffff #fefefb #e2e7e0 #b4c0b8 #84948c");
export const YELLOW_RAMP = createRamp("#fff6b8 #f8dc58 #e5b22c #b07c1c #6c4812");
export const ORANGE_RAMP = createRamp("#fbdca0 #f09c4c #dc5a2a #a22e1c #5c1612");
export const SCARLET_RAMP = createRamp("#f7c298 #e4704a #c53a2a #902220 #541418");
export const CRIMSON_RAMP = createRamp("#f0b096 #d2564c #a82834 #72162a #420d1c");
export const PURPLE_RAMP = createRamp("#d6b0b8 #9a6074 #6c3450 #451e34 #24101c");
export const BLACK_RAMP = createRamp("#a9a4ba #595064 #31283a #1c1420 #110b12");
