import type { Interest } from '@snp/contract'
import type { Glyph } from '@snp/ui'
import Amphora from 'lucide-react-native/icons/amphora'
import Baby from 'lucide-react-native/icons/baby'
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed'
import BookOpen from 'lucide-react-native/icons/book-open'
import Camera from 'lucide-react-native/icons/camera'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import Drama from 'lucide-react-native/icons/drama'
import Dumbbell from 'lucide-react-native/icons/dumbbell'
import Footprints from 'lucide-react-native/icons/footprints'
import Gamepad2 from 'lucide-react-native/icons/gamepad-2'
import GraduationCap from 'lucide-react-native/icons/graduation-cap'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Landmark from 'lucide-react-native/icons/landmark'
import Languages from 'lucide-react-native/icons/languages'
import Laptop from 'lucide-react-native/icons/laptop'
import Motorbike from 'lucide-react-native/icons/motorbike'
import Music from 'lucide-react-native/icons/music'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Palette from 'lucide-react-native/icons/palette'
import PiggyBank from 'lucide-react-native/icons/piggy-bank'
import Plane from 'lucide-react-native/icons/plane'
import Scissors from 'lucide-react-native/icons/scissors'
import Shirt from 'lucide-react-native/icons/shirt'
import Store from 'lucide-react-native/icons/store'
import TreePalm from 'lucide-react-native/icons/tree-palm'
import Trophy from 'lucide-react-native/icons/trophy'
import Volleyball from 'lucide-react-native/icons/volleyball'
import Wheat from 'lucide-react-native/icons/wheat'

/** A pictogram for each interest, for members who read little. */
export const interestIcons: Record<Interest, Glyph> = {
  music: Music,
  football: Volleyball,
  cooking: CookingPot,
  tech: Laptop,
  fashion: Shirt,
  business: Store,
  dance: Footprints,
  comedy: Drama,
  film: Clapperboard,
  photography: Camera,
  beauty: Scissors,
  faith: HandHeart,
  farming: Wheat,
  travel: Plane,
  education: GraduationCap,
  health: HeartPulse,
  fitness: Dumbbell,
  basketball: Trophy,
  wrestling: BicepsFlexed,
  gaming: Gamepad2,
  books: BookOpen,
  art: Palette,
  crafts: Amphora,
  motors: Motorbike,
  family: Baby,
  news: Newspaper,
  heritage: Landmark,
  languages: Languages,
  nature: TreePalm,
  savings: PiggyBank,
}
