import { SignUpFlow } from './sign-up-flow';

export default function SignUpScreen() {
  return <SignUpFlow initialProof={null} />;
}
