export { StepperScreen as default } from "@/features/stepper/stepper-screen";
